import { t, type Import, type ReadingPatch, type RowStatus } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Inline, Text } from '@/components/ui';
import { RADIUS, SPACE, type Notice } from '@/constants/theme';
import { useImportRows } from '@/hooks/data/imports';
import { useColors } from '@/hooks/screen/theme';

export interface ReadingControls {
  preview: Import;
  isBusy: boolean;
  onChange(patch: ReadingPatch): unknown;
}

function Point({
  tone,
  title,
  detail,
  children,
}: {
  tone: Notice;
  title: string;
  detail?: string;
  children: ReactNode;
}) {
  const { fill, border } = useColors()[tone];
  const box = { padding: SPACE.cards, gap: SPACE.tiles, borderWidth: 1, borderRadius: RADIUS.base };
  return (
    <View role="group" aria-label={title} style={[box, { backgroundColor: fill, borderColor: border }]}>
      <Text variant="label" tone={tone}>
        {title}
      </Text>
      {detail && <Text tone={tone}>{detail}</Text>}
      <Inline wrap style={{ rowGap: SPACE.tiles }}>
        {children}
      </Inline>
    </View>
  );
}

type OpenPointsProps = ReadingControls & { onShow(status: RowStatus): void };

function UnreadableRows({ preview, isBusy, onChange, onShow }: OpenPointsProps) {
  const [first] = useImportRows(preview, 'unreadable').data ?? [];
  const count = preview.counts.unreadable;
  return (
    <Point
      tone="error"
      title={t('{count, plural, one {# row} other {# rows}} cannot be imported', { count })}
      detail={first && t('Line {line}: {reason}', { line: first.line, reason: first.reason ?? '' })}
    >
      <Button
        kind="secondary"
        label={count === 1 ? t('Skip it') : t('Skip them')}
        needsServer
        disabled={isBusy}
        onPress={() => onChange({ skipUnreadable: true })}
      />
      {count > 1 && <Button kind="link" label={t('Show the rows')} onPress={() => onShow('unreadable')} />}
    </Point>
  );
}

function ScheduledRows({ preview: { scheduledCount: count, reading }, isBusy, onChange }: ReadingControls) {
  const isMatched = reading.scheduled !== 'add';
  return (
    <Point
      tone="info"
      title={t('{count, plural, one {# row matches} other {# rows match}} what waits under Coming up.', {
        count,
      })}
      detail={
        isMatched
          ? t('The import records those, so that they do not count twice.')
          : t('Those will go on waiting.')
      }
    >
      <Button
        kind="link"
        label={isMatched ? t('Different: keep them waiting') : t('The same: record them')}
        needsServer
        disabled={isBusy}
        onPress={() => onChange({ scheduled: isMatched ? 'add' : 'match' })}
      />
    </Point>
  );
}

/** What the user must settle before the import. */
export function OpenPoints(props: OpenPointsProps) {
  const { preview, isBusy, onChange, onShow } = props;
  return (
    <>
      {preview.questions.map(({ about, message, choices }) => (
        <Point
          key={message}
          tone="warning"
          title={message}
          detail={choices.length === 0 ? t('Choose it under Columns.') : undefined}
        >
          {choices.map(({ label, answer }) => (
            <Button
              key={label}
              kind="secondary"
              label={label}
              needsServer
              disabled={isBusy}
              onPress={() => onChange(answer)}
            />
          ))}
          {about === 'similar' && (
            <Button kind="link" label={t('Show the rows')} onPress={() => onShow('similar')} />
          )}
        </Point>
      ))}
      {preview.scheduledCount > 0 && <ScheduledRows {...props} />}
      {preview.counts.unreadable > 0 && <UnreadableRows {...props} />}
    </>
  );
}
