import { AppRegistry } from 'react-native';
import { App, type AppProps } from './App';

/** The component name that AppDelegate.swift and MainActivity.kt start. */
export const APP_KEY = 'SwissLegalAI';

export function registerApp(props: AppProps): void {
  AppRegistry.registerComponent(APP_KEY, () => () => <App {...props} />);
}
