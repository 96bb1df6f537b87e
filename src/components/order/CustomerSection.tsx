import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { dialCustomer } from '@/actions/customerContact';
import type { MessageChannel } from '@/api/types';
import { Card } from '@/components/core/Card';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { EmailPdfDialog } from '@/components/messages/EmailPdfDialog';
import { SendTextDialog } from '@/components/messages/SendTextDialog';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { useNow } from '@/hooks/useNow';
import {
  getCallDisabledReason,
  getEmailDisabledReason,
  getTextDisabledReason,
} from '@/lib/actionRules';
import { isOpenOrder, type Order } from '@/lib/orders';

import { ActionTiles } from './ActionTiles';
import { IconLine } from './IconLine';

export function CustomerSection({ order }: { order: Order }) {
  const { customerName, customerPhone, customerEmail } = order;
  return (
    <Section caption="Customer">
      <Card style={styles.card}>
        <Text variant="subtitle">{customerName}</Text>
        <IconLine
          icon="call"
          text={customerPhone ?? 'No phone number'}
          color={customerPhone === null ? 'textMuted' : 'textSecondary'}
        />
        <IconLine
          icon="mail"
          text={customerEmail ?? 'No email address'}
          color={customerEmail === null ? 'textMuted' : 'textSecondary'}
        />
      </Card>
      <ContactActions order={order} />
    </Section>
  );
}

function ContactActions({ order }: { order: Order }) {
  const driver = useDriver();
  const tenant = useDriverState((state) => state.session.tenant);
  const nowMs = useNow();
  const [dialogChannel, setDialogChannel] = useState<MessageChannel | null>(null);
  const dialing = useAction(() => dialCustomer(driver, order.id));
  const textDisabledReason = getTextDisabledReason(order, tenant, nowMs);
  const wasTexted = order.smsAvailableAt !== null;
  const dialogProps = { order, onClose: () => setDialogChannel(null) };

  return (
    <>
      <ActionTiles
        actions={[
          {
            icon: 'call',
            label: 'Call',
            disabledReason: getCallDisabledReason(order),
            onPress: dialing.run,
          },
          {
            icon: 'sms',
            label: 'On our way',
            accessibilityLabel: 'Send “on our way”',
            disabledReason: textDisabledReason,
            onPress: () => setDialogChannel('Sms'),
          },
          {
            icon: 'forward-to-inbox',
            label: 'Email PDF',
            disabledReason: getEmailDisabledReason(order, tenant, nowMs),
            onPress: () => setDialogChannel('Email'),
          },
        ]}
      />
      {wasTexted && isOpenOrder(order) && textDisabledReason !== null && (
        <Text variant="label" color="highlight" align="center">
          {textDisabledReason}
        </Text>
      )}
      {dialogChannel === 'Sms' && <SendTextDialog {...dialogProps} />}
      {dialogChannel === 'Email' && <EmailPdfDialog {...dialogProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
