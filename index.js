import { registerRootComponent } from 'expo';
import App from './App';
// The system may launch the app only to run this task, with no screen mounted.
import './src/news/backgroundRefresh';

registerRootComponent(App);
