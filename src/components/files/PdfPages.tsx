import { useState, type ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import { useColors } from '../theme/useTheme';
import { UnreadablePdf } from './UnreadablePdf';

/** Fills its parent, and scrolls. */
export default function PdfPages({ uri }: { uri: string }): ReactNode {
  const colors = useColors();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <UnreadablePdf />;
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onError={() => setHasFailed(true)}
      style={{ flex: 1, backgroundColor: colors.canvas }}
    />
  );
}
