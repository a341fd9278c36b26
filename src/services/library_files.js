import AsyncStorage from '@react-native-async-storage/async-storage';
import {releaseLongTermAccess} from '@react-native-documents/picker';
import {NativeEventEmitter, NativeModules, Platform} from 'react-native';
import safX from 'react-native-saf-x';
import {createAndroidLibraryFiles} from './android/library_files';
import {createIosLibraryFiles} from './ios/library_files';

export function createLibraryFiles() {
  if (Platform.OS === 'android') {
    return createAndroidLibraryFiles({
      safX,
      journalStorage: AsyncStorage,
      releaseGrants: releaseLongTermAccess,
    });
  }
  const nativeModule = NativeModules.LibraryDirectory;
  return createIosLibraryFiles({
    nativeModule,
    eventEmitter: new NativeEventEmitter(nativeModule),
  });
}
