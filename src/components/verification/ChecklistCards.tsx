import { Fragment, type ReactNode } from 'react';
import { checklistRows } from '@/helpers/rules/packets';
import type { PacketItem } from '@/types/verification';
import { Card, Divider } from '../primitives/Card';
import { Stack } from '../primitives/Stack';

interface Props<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  /** Closes the card of licences. */
  afterLicences?: ReactNode;
}

/** The seven rows of a packet, a card each. */
export function ChecklistCards<Item extends PacketItem>({
  items,
  renderItem,
  afterLicences,
}: Props<Item>): ReactNode {
  return (
    <Stack gap="md">
      {checklistRows.map((kinds) => (
        <Card key={kinds[0]} testID="checklist row">
          {items
            .filter(({ kind }) => kinds.includes(kind))
            .map((item, index) => (
              <Fragment key={item.id}>
                {index > 0 && <Divider />}
                {renderItem(item)}
              </Fragment>
            ))}
          {kinds.includes('licence') && afterLicences}
        </Card>
      ))}
    </Stack>
  );
}
