import type { IconName } from '@/components/primitives/Icon';
import type { Destination } from '@/types/addresses';
import type { Application } from '@/types/applications';
import type { Side } from '@/types/vocabulary';

export interface ApplicationLink {
  icon: IconName;
  /** For a list's row. */
  shortLabel: string;
  label: string;
  to: Destination;
}

/** The screens that an application leads on to. */
export function linksOf(application: Application, reader: Side): ApplicationLink[] {
  const { id, isPacketOpen, conversationId, agreementId } = application;
  const links: (ApplicationLink | false)[] = [
    reader === 'facility' &&
      isPacketOpen && {
        icon: 'shield',
        shortLabel: 'Packet',
        label: 'Review packet',
        to: ['Packet', { id }],
      },
    {
      icon: 'message-circle',
      shortLabel: 'Message',
      label: 'Conversation',
      to: ['Conversation', { id: conversationId }],
    },
    agreementId !== null && {
      icon: 'edit-3',
      shortLabel: 'Agreement',
      label: 'Agreement',
      to: ['Agreement', { id: agreementId }],
    },
  ];
  return links.filter((link) => link !== false);
}
