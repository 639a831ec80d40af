import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createDeviceDependencies } from './src/services/device/createDeviceDependencies';

const dependencies = createDeviceDependencies();

registerRootComponent(() => <App dependencies={dependencies} />);
