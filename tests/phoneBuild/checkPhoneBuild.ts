import { checkAppBundles } from './checkAppBundles';
import { checkFunctionsBundle } from './checkFunctionsBundle';
import { checkNativeProjects } from './checkNativeProjects';

checkFunctionsBundle();
checkNativeProjects();
checkAppBundles('build/phone');
