import './src/services/launch-crashes';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import './src/services/background-task';
import { App } from './src/App';

// The navigator hides the splash once the saved session has chosen the first screen.
void preventAutoHideAsync();
registerRootComponent(App);
