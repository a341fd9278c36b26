export {launchChromium} from '../../dev/server/chromium';
