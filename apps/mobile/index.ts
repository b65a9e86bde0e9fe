import { registerRootComponent } from 'expo';
import { App } from './App';
import './src/navigation/coveredScreens.css';

registerRootComponent(App);
