import { Camera, CameraView, type CameraType } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, Linking, Platform, StyleSheet, View } from 'react-native';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { photoFrame } from './photoFrame';

interface Props {
  facing: CameraType;
  onCapture: (uri: string) => void;
  /** Says why the camera is needed, when it is refused or there is none. */
  whyNeeded: string;
  /** Another way to give the photo in that case. */
  fallback?: ReactNode;
}

const howToAllow =
  Platform.OS === 'web'
    ? "Allow the camera in your browser's settings for this site."
    : 'Allow the camera in Settings.';

/** Asks for the camera, shows its picture, and takes one photo. */
export default function Viewfinder({ facing, onCapture, whyNeeded, fallback }: Props): ReactNode {
  const camera = useRef<CameraView>(null);
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied'>('asking');
  const [isReady, setIsReady] = useState(false);
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    if (access === 'asking') {
      void Camera.requestCameraPermissionsAsync().then(({ granted }) =>
        setAccess(granted ? 'granted' : 'denied'),
      );
    }
  }, [access]);

  async function openSettings(): Promise<void> {
    await Linking.openSettings();
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      listener.remove();
      setAccess('asking');
    });
  }

  async function capture(): Promise<void> {
    const photo = await camera.current
      ?.takePictureAsync({ quality: 0.9, imageType: 'jpg' })
      .catch(() => undefined);
    if (photo) onCapture(photo.uri);
    else setProblem('The camera was not ready. Try again.');
  }

  if (access === 'denied') {
    return (
      <>
        <Notice
          tone="warning"
          icon="camera-off"
          message={`We cannot use the camera. ${whyNeeded} ${howToAllow}`}
        />
        {fallback}
        {Platform.OS !== 'web' && (
          <Button kind="secondary" label="Open Settings" onPress={openSettings} />
        )}
        <Button kind="secondary" label="Try the camera again" onPress={() => setAccess('asking')} />
      </>
    );
  }
  return (
    <>
      <View style={photoFrame}>
        {access === 'granted' && (
          <CameraView
            ref={camera}
            facing={facing}
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setIsReady(true)}
            onMountError={() => setAccess('denied')}
          />
        )}
      </View>
      <Notice tone="danger" message={problem} />
      <Button icon="camera" label="Take the photo" isDisabled={!isReady} onPress={capture} />
    </>
  );
}
