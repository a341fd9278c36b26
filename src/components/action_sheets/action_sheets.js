import {registerSheet} from 'react-native-actions-sheet';
import CollectionsSheet, {COLLECTIONS_SHEET_ID} from './collections_sheet';

registerSheet(COLLECTIONS_SHEET_ID, CollectionsSheet);
