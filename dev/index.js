// The browser preview's entry point.
import App from '../src/screens/App';
import {renderWithStandIns} from './render_with_stand_ins';

renderWithStandIns(App);
