import { use, type ReactNode } from 'react';
import { pickFile } from '@/helpers/device/pickFile';
import { hasPhotoLibrary, pickPhoto } from '@/helpers/device/pickPhoto';
import { allFileKinds, type PickedFile } from '@/types/files';
import { Icon } from '../primitives/Icon';
import { OnlineContext } from '../primitives/OnlineContext';
import { Row } from '../primitives/Stack';
import { Touchable } from '../primitives/Touchable';
import { controlHeight, minTarget, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';

interface AttachProps {
  isDisabled: boolean;
  onPicked: (file: PickedFile | null) => void;
}

/** Only text is held offline, so files wait for a connection. */
export function AttachButton({ isDisabled, onPicked }: AttachProps): ReactNode {
  const styles = useStyles();
  const shared = { disabled: !use(OnlineContext) || isDisabled, style: styles.button };
  return (
    <Row gap="none" style={styles.pickers}>
      <Touchable
        {...shared}
        aria-label="Attach a file"
        onPress={() => void pickFile(allFileKinds).then(onPicked)}
      >
        <Icon name="paperclip" size={20} />
      </Touchable>
      {hasPhotoLibrary && (
        <Touchable
          {...shared}
          aria-label="Attach a photo"
          onPress={() => void pickPhoto().then(onPicked)}
        >
          <Icon name="image" size={20} />
        </Touchable>
      )}
    </Row>
  );
}

export function SendButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Send"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles.send]}
    >
      <Icon name="arrow-up" size={22} color="onAccent" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  pickers: { marginLeft: -space.md, marginRight: -space.sm },
  button: {
    width: minTarget,
    height: controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  send: { width: controlHeight, borderRadius: radius.control, backgroundColor: colors.accent },
}));
