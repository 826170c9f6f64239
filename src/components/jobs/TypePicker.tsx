import type { ReactNode } from 'react';
import { typeLabels } from '@/helpers/format/labels';
import { jobTypes, type JobType } from '@/types/vocabulary';
import { Icon, type IconName } from '../primitives/Icon';
import { radioGroup, radioTabIndex } from '../primitives/radioKeys';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { radius, space } from '../theme/tokens';
import { makeStyles, useIsTight } from '../theme/useTheme';

const icons: Record<JobType, IconName> = {
  locum: 'calendar',
  partTime: 'clock',
  perRead: 'monitor',
  permanent: 'briefcase',
};

export function TypePicker({
  value,
  onChange,
  isDisabled,
}: {
  value: JobType;
  onChange: (type: JobType) => void;
  isDisabled?: boolean;
}): ReactNode {
  const styles = useStyles();
  const isTight = useIsTight();
  return (
    <Row
      wraps
      gap={isTight ? 'xs' : 'sm'}
      align="stretch"
      {...radioGroup('Type of job', { arrowsChoose: false })}
    >
      {jobTypes.map((type) => {
        const color = type === value ? 'accent' : 'text';
        return (
          <Touchable
            key={type}
            role="radio"
            tabIndex={radioTabIndex(type, jobTypes, value)}
            aria-label={typeLabels[type]}
            aria-checked={type === value}
            disabled={isDisabled}
            onPress={() => onChange(type)}
            style={[styles.tile, type === value && styles.chosen]}
          >
            <Icon name={icons[type]} size={20} color={color} />
            <Text variant={isTight ? 'tiny' : 'small'} weight={600} color={color}>
              {typeLabels[type]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
