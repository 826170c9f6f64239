import type { UseFormReturn } from 'react-hook-form';
import type { OfferForm } from '@/helpers/rules/offerForm';
import type { NewOffer } from '@/types/offers';

export type OfferFormHandle = UseFormReturn<OfferForm, unknown, NewOffer>;
