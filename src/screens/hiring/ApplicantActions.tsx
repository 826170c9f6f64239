import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { Row } from '@/components/primitives/Stack';
import { space } from '@/components/theme/tokens';
import { can, whyNoOffer } from '@/helpers/rules/applications';
import { useGo } from '@/hooks/navigation';
import type { Application } from '@/types/applications';
import { linksOf } from './applicationLinks';

interface Props {
  application: Application;
  hasIcons?: boolean;
}

export function ApplicantActions({ application, hasIcons }: Props): ReactNode {
  const go = useGo();
  const links = linksOf(application, 'facility');
  if (can('offer', application) && whyNoOffer(application) === null) {
    const label = application.status === 'accepted' ? 'Offer more days' : 'Make offer';
    links.push({
      icon: 'send',
      label,
      shortLabel: label,
      to: ['SendOffer', { id: application.id }],
    });
  }
  return (
    <Row wraps role="group" aria-label={application.radiologist.fullName} style={styles.links}>
      {links.map(({ icon, shortLabel, to }) => (
        <Button
          key={shortLabel}
          kind="link"
          icon={hasIcons ? icon : undefined}
          label={shortLabel}
          onPress={() => go.to(...to)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { columnGap: space.lg, rowGap: 0 } });
