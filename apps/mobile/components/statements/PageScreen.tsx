import { t } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  Column,
  Inline,
  Loading,
  OfflineNote,
  ReadFailure,
  Screen,
  type ScreenProps,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { PageRead } from '@/hooks/data/statements';
import { useAction } from '@/hooks/screen/actions';
import { useIsOnline } from '@/hooks/screen/online';
import { themedStyles } from '@/hooks/screen/theme';
import { printPage, sharePdf } from '@/lib/platform/printing';
import { PageView } from './PageView';

interface PageScreenProps extends Pick<ScreenProps, 'title' | 'parent' | 'actions'> {
  page: PageRead;
  /** The words of a shared file's name. */
  fileName: string[];
  /** The choices that shape the page. */
  controls?: ReactNode;
  /** Shown in place of the page. */
  obstacle?: ReactNode;
}

/** Previews a page that the server makes, and prints or shares it. One that may be out of date is not offered. */
export function PageScreen({ page, fileName, controls, obstacle, ...screen }: PageScreenProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const html = obstacle || page.error ? undefined : page.data;
  const print = useAction(printPage);
  const share = useAction((made: string) => sharePdf?.(made, fileName));
  const isReady = html !== undefined && !page.isFetching;
  const look = { disabled: !isReady, style: styles.button };

  const footer = (
    <Inline wrap>
      <Button
        {...look}
        kind={sharePdf ? 'secondary' : 'primary'}
        icon="print"
        label={sharePdf ? t('Print') : t('Print or save as PDF')}
        busy={print.isBusy}
        onPress={() => html && print.run(html)}
      />
      {sharePdf && (
        <Button
          {...look}
          icon="share-square-o"
          label={t('Share as PDF')}
          busy={share.isBusy}
          onPress={() => html && share.run(html)}
        />
      )}
    </Inline>
  );
  const meanwhile = page.error ? <ReadFailure read={page} /> : <Loading heights={[96, 160, 120]} />;
  return (
    <Screen list spreads {...screen} footer={footer}>
      {controls && (
        <Column gap="tight" style={styles.controls}>
          {controls}
        </Column>
      )}
      {html ? (
        <PageView html={html} label={t('Preview')} />
      ) : (
        <View style={styles.instead}>{obstacle || (isOnline ? meanwhile : <OfflineNote />)}</View>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  instead: { padding: SPACE.gutter },
  button: { flexGrow: 1, flexShrink: 1, maxWidth: 400 },
}));
