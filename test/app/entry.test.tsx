import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('react-native-config', () => require('./environment').ENVIRONMENT);
jest.useFakeTimers();

/** A network that never answers, so that no request leaves the process. */
function installSilentNetwork() {
  global.fetch = () => new Promise(() => {});
  global.XMLHttpRequest = class extends EventTarget {
    open() {}
    setRequestHeader() {}
    send() {}
    abort() {}
  };
}

let registeredName;
let Root;

beforeAll(() => {
  installSilentNetwork();
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, getComponent) => {
    registeredName = name;
    Root = getComponent();
  });
  require('../../index');
});

test('registers the component name that the native projects start', () => {
  expect(registeredName).toBe('Corklight');
});

test('opens on Discover before any request is answered', async () => {
  render(<Root />);

  expect(await screen.findByLabelText(/^Discover/)).toBeSelected();
});
