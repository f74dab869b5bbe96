import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '@/components/inbox/MessageComposer';
import { MessageList } from '@/components/inbox/MessageList';
import { ThreadListingBar } from '@/components/inbox/ThreadListingBar';
import { MarketQueryScreen } from '@/components/market/MarketQueryScreen';
import { ReportSheet } from '@/components/market/ReportSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoidingScreen } from '@/components/ui/KeyboardAvoidingScreen';
import { SkeletonChat } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useReportThread, useSetBlock, useThread } from '@/hooks/useInbox';
import { useMarketText } from '@/hooks/useMarketText';
import type { Schemas } from '@/lib/api/types';
import type { ScreenProps } from '@/lib/navigation/routes';
import { askConfirmation } from '@/lib/store/dialog';

export function InboxThreadScreen({ route }: ScreenProps<'InboxThread'>) {
  const { t } = useTranslation('inbox');
  return (
    <MarketQueryScreen
      query={useThread(route.params.threadId)}
      title={t('conversation')}
      skeleton={<SkeletonChat />}
      missingTitle={t('thread.gone')}
      missingMessage={t('thread.goneMessage')}
    >
      {(thread) => <ThreadContent key={thread.id} thread={thread} />}
    </MarketQueryScreen>
  );
}

function ThreadContent({ thread }: { thread: Schemas['InboxThreadResponse'] }) {
  const { t } = useTranslation(['inbox', 'market', 'common']);
  const name = useMarketText().getKeeperName(thread.otherName);
  const setBlock = useSetBlock(thread.id);
  const report = useReportThread(thread.id);
  const [sheet, setSheet] = useState<'menu' | 'report'>();

  async function confirmBlock() {
    const isConfirmed = await askConfirmation({
      icon: 'account-cancel-outline',
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.action'),
      isDestructive: true,
    });
    if (isConfirmed) await setBlock.mutateAsync(true);
  }

  const reportAction = {
    icon: 'flag-outline',
    hue: 'amber',
    title: t('market:report.title'),
    onPress: () => setSheet('report'),
  } as const;
  const blockAction = {
    icon: 'account-cancel-outline',
    isDestructive: true,
    title: t('block.action'),
    onPress: confirmBlock,
  } as const;

  return (
    <KeyboardAvoidingScreen
      overline={t(thread.isSeller ? 'thread.buyer' : 'thread.seller')}
      title={name}
      actions={
        <IconButton
          icon="dots-horizontal"
          label={t('common:actions.more')}
          onPress={() => setSheet('menu')}
        />
      }
      footer={
        thread.isBlocked ? (
          <>
            <Text color="textSecondary" className="flex-1">
              {t('block.blocked', { name })}
            </Text>
            <Button
              variant="tinted"
              isCompact
              label={t('block.undo')}
              onPress={() => setBlock.mutateAsync(false)}
            />
          </>
        ) : (
          <MessageComposer threadId={thread.id} />
        )
      }
    >
      <ThreadListingBar thread={thread} />
      <MessageList thread={thread} />
      <ActionSheet
        isOpen={sheet === 'menu'}
        title={name}
        onClose={() => setSheet(undefined)}
        actions={
          thread.isBlocked ? [reportAction] : [reportAction, blockAction]
        }
      />
      {sheet === 'report' && (
        <ReportSheet
          report={report}
          hint={t('report.hint')}
          onClose={() => setSheet(undefined)}
        />
      )}
    </KeyboardAvoidingScreen>
  );
}
