import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Row } from '@/components/primitives/Stack';
import { useIsWide } from '@/components/theme/useTheme';
import { useGo } from '@/hooks/navigation';

export function ScheduleLinks(): ReactNode {
  const go = useGo();
  const hasSidebar = useIsWide();
  return (
    <Row wraps gap="lg">
      {!hasSidebar && (
        <Button kind="link" icon="calendar" label="Coverage" onPress={() => go.to('Coverage')} />
      )}
      <Button
        kind="link"
        icon="upload"
        label="Import a schedule"
        onPress={() => go.to('ImportSchedule')}
      />
    </Row>
  );
}
