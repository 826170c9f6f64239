import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { JobCard } from '@/components/jobs/JobCard';
import { JobDetail } from '@/components/jobs/JobDetail';
import { blankPostingForm, previewOf } from '@/helpers/rules/postingForm';
import { withRate, withType, withUnit } from '@/helpers/rules/postingFormChanges';
import { demoFacility, typedRates } from '../support/typedRates';

test('any typed rate is drawn to the cent on the card and in the detail view', () => {
  const today = '2027-01-06';
  fc.assert(
    fc.property(typedRates, ({ type, unit, text, shown }) => {
      const form = withRate(withUnit(withType(blankPostingForm(demoFacility), type), unit), text);
      const job = {
        ...previewOf(form, today)!,
        facilityName: demoFacility.name,
        publishedAt: null,
      };
      render(
        <>
          <JobCard job={job} today={today} />
          <JobDetail job={job} today={today} />
        </>,
      );
      const [onCard, inDetail] = screen.getAllByTestId('rate');
      expect(onCard).toHaveTextContent(shown);
      expect(inDetail).toHaveTextContent(shown);
      screen.unmount();
    }),
    { seed: 20270106, numRuns: 40 },
  );
});
