import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { CameraPreview } from './CameraPreview';

const setTorchMode = jest.fn(async () => {});

function startSession({ hasTorch }) {
  const [{ ref, onStarted }] = Camera.mock.lastCall;
  ref.current = { controller: { device: { hasTorch, zoomLensSwitchFactors: [] }, setTorchMode } };
  act(onStarted);
}

test('takePhoto resolves to a file URI', async () => {
  const ref = createRef();
  usePhotoOutput.mockReturnValue({ capturePhotoToFile: async () => ({ filePath: '/a/b.jpg' }) });
  render(<CameraPreview ref={ref} />);

  expect(await ref.current.takePhoto()).toEqual({ uri: 'file:///a/b.jpg' });
});

test('reports the torch once the session runs', () => {
  const onReady = jest.fn();
  render(<CameraPreview onReady={onReady} />);

  startSession({ hasTorch: true });

  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
});

test('turns the torch on again when the session restarts', () => {
  render(<CameraPreview isTorchOn onReady={jest.fn()} />);

  startSession({ hasTorch: true });
  act(Camera.mock.lastCall[0].onStopped);
  startSession({ hasTorch: true });

  expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

test('sends no torch request to a camera without a torch', () => {
  render(<CameraPreview isTorchOn={false} onReady={jest.fn()} />);

  startSession({ hasTorch: false });

  expect(setTorchMode).not.toHaveBeenCalled();
});
