import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { formatWeekdayAndDate } from '@/helpers/format/dates';
import { formatAmount, formatMoney } from '@/helpers/format/money';
import { rateKindLabels } from '@/helpers/format/rateKinds';
import { quantityFieldOf } from '@/helpers/rules/entryErrors';
import { loggableRates } from '@/helpers/rules/entryForm';
import { addCharges, addQuantities } from '@/helpers/rules/fees';
import {
  portionsIn,
  type GridCell,
  type GridRow,
  type GridTerms,
} from '@/helpers/rules/monthDraft';
import { totalsByRate } from '@/helpers/rules/pay';
import { isWorkDay } from '@/helpers/rules/schedule';
import { nameOfCell } from '@/helpers/rules/timesheetCells';
import { mainPriceLabel } from '@/helpers/wording/pay';
import { quantityLabels, shownKind } from '@/helpers/wording/timesheets';
import { groupDigits } from '@/types/digits';
import type { Rate } from '@/types/pay';
import type { RateKind } from '@/types/vocabulary';
import { CellInput } from '../primitives/CellInput';
import { FactLine } from '../primitives/Fact';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useMaxTextScale } from '../theme/textSize';
import { minTarget, radius, space, typeScale } from '../theme/tokens';
import { makeStyles, useIsWide } from '../theme/useTheme';

const shortLabels: Partial<Record<RateKind, string>> = {
  ...{
    ultrasound: 'US',
    mammography: 'MG',
    fluoroscopy: 'Fluoro',
    nuclear: 'NM',
    angiography: 'Angio',
  },
  ...{
    stat: 'STAT',
    extraHour: 'Extra hours',
    callBack: 'Call-back hours',
    extraWrvu: 'Total wRVUs',
  },
};

function headingOf(rate: Rate, terms: GridTerms): string {
  const kind = shownKind(rate, terms);
  if (kind) return shortLabels[kind] ?? rateKindLabels[kind];
  return mainPriceLabel(terms) ? 'Others' : quantityLabels[quantityFieldOf(rate.rateUnit)];
}

function payFor({ cells }: GridRow, terms: GridTerms): string {
  const { workCents } = addCharges(totalsByRate(terms, portionsIn(cells, terms)));
  return workCents > 0 ? formatMoney(workCents) : '';
}

function noteOn({ isChanged, loggedText, logged }: GridCell): string | null {
  if (isChanged && loggedText) return `was ${loggedText}`;
  if (logged.isDisputed) return 'disputed';
  return logged.hasRejection && !loggedText ? 'rejected' : null;
}

interface Props {
  terms: GridTerms;
  rows: GridRow[];
  /** The cells that the server refused. */
  refusedKeys: string[];
  isLocked: boolean;
  onType: (key: string, text: string) => void;
}

/** Days down and rates across. The days stay in place while many rates scroll sideways. */
export function MonthGrid({ terms, rows, refusedKeys, isLocked, onType }: Props): ReactNode {
  const styles = useStyles();
  const maxScale = useMaxTextScale();
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), maxScale);
  const [room, setRoom] = useState(0);
  const rates = loggableRates(terms);
  const hasRoomForPay = useIsWide() || (rates.length <= 2 && scale === 1);
  // The days, rates and pay are laid out apart, so each row has a set height.
  const line = { height: minTarget * scale };
  const heightOf = ({ cells }: GridRow): { height: number } => ({
    height: line.height + space.xs + (cells.some(noteOn) ? typeScale.tiny.lineHeight * scale : 0),
  });
  const headingLines = rates.some((rate) => headingOf(rate, terms).length > 8) ? 3 : 2;
  const headings = { height: headingLines * typeScale.tiny.lineHeight * scale + space.sm };
  const columnWidth = (terms.rateUnit === 'read' ? 54 : 72) * scale;

  return (
    <Stack gap="sm">
      {room > 0 && room < columnWidth * rates.length - space.md && (
        <FactLine icon="chevrons-right" text={`Scroll sideways for all ${rates.length} rates.`} />
      )}
      <View style={styles.grid} testID="month grid">
        <View style={{ paddingTop: headings.height }}>
          {rows.map((row) => (
            <View key={row.day} style={heightOf(row)}>
              <Row style={line}>
                <Text variant="label" color={isWorkDay(terms, row.day) ? 'text' : 'muted'}>
                  {formatWeekdayAndDate(row.day)}
                </Text>
              </Row>
            </View>
          ))}
          <Row style={line}>
            <Text variant="label">Total</Text>
          </Row>
        </View>
        <ScrollView
          horizontal
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
          keyboardShouldPersistTaps="handled"
          style={styles.rates}
          contentContainerStyle={styles.grows}
        >
          <View style={[styles.grows, { width: columnWidth * rates.length }]}>
            <Row gap="xs" align="flex-end" style={[styles.headings, headings]}>
              {rates.map((rate) => (
                <Stack key={rate.rateKind} gap="none" grows>
                  <Text variant="tiny" isCentered>
                    {headingOf(rate, terms)}
                  </Text>
                  <Text variant="tiny" weight={400} color="muted" isCentered>
                    {formatAmount(rate.rateCents)}
                  </Text>
                </Stack>
              ))}
            </Row>
            {rows.map((row) => (
              <View key={row.day} style={[styles.row, heightOf(row)]}>
                {row.cells.map((cell) => {
                  const isInvalid = cell.problem !== null || refusedKeys.includes(cell.key);
                  const note = noteOn(cell);
                  return (
                    <Stack key={cell.key} gap="none" grows>
                      <CellInput
                        label={nameOfCell(cell.logged, terms)}
                        hint={cell.problem ?? note}
                        value={cell.text}
                        onChange={(text) => onType(cell.key, text)}
                        height={line.height}
                        isChanged={cell.isChanged}
                        isInvalid={isInvalid}
                        isLocked={isLocked}
                      />
                      {note && (
                        <Text
                          variant="tiny"
                          weight={400}
                          color="warning"
                          isCentered
                          numberOfLines={1}
                          ellipsizeMode="tail"
                        >
                          {note}
                        </Text>
                      )}
                    </Stack>
                  );
                })}
              </View>
            ))}
            <Row gap="xs" style={line} testID="grid totals">
              {rates.map(({ rateKind }, at) => (
                <Text key={rateKind} variant="label" isCentered grows>
                  {groupDigits(addQuantities(rows.map(({ cells }) => cells[at]?.quantity ?? 0)))}
                  {rateKind === 'extraWrvu' && ' extra'}
                </Text>
              ))}
            </Row>
          </View>
        </ScrollView>
        {hasRoomForPay && (
          <View style={[styles.pay, { paddingTop: headings.height }]}>
            {rows.map((row) => (
              <View key={row.day} style={heightOf(row)}>
                <Row style={line}>
                  <Text variant="small" color="muted" isTabular>
                    {payFor(row, terms)}
                  </Text>
                </Row>
              </View>
            ))}
          </View>
        )}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  rates: { flex: 1 },
  pay: { minWidth: 80, alignItems: 'flex-end' },
  grows: { flexGrow: 1 },
  headings: { paddingBottom: space.sm },
  row: { flexDirection: 'row', gap: space.xs },
}));
