import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';
import { productName } from '@/helpers/format/labels';
import { Button } from '../primitives/Button';
import { Screen } from '../primitives/Screen';
import { EmptyState } from '../primitives/States';
import { useColors } from '../theme/useTheme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={{ flex: 1, backgroundColor: useColors().canvas }}
    >
      <Screen title={productName} isNarrow>
        <EmptyState
          icon="alert-triangle"
          title="Something went wrong"
          message="This screen could not be shown. What you had saved or sent is safe."
          action={<Button label="Start again" onPress={() => resetErrorBoundary()} />}
        />
      </Screen>
    </SafeAreaView>
  );
}
