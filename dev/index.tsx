import { registerRootComponent } from 'expo';
import { App } from '../app/src/App';
import { createDevDependencies } from './app/createDevDependencies';
import { DevFrame } from './app/DevFrame';

const dependencies = createDevDependencies();

registerRootComponent(() => (
  <DevFrame>
    <App dependencies={dependencies} />
  </DevFrame>
));
