import { useState } from 'react';
import { Button, Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { FAKE_BILLING_MODES } from './billing.fake';
import type { DevControls } from './devControls';
import { SAMPLE_HISTORIES, type SampleHistoryName } from './sampleHistories';

type DevMenuProps = { controls: DevControls };

/** A tab on the left edge that opens the controls of the stand-ins. */
export function DevMenu({ controls: { billing, loadHistory, setReadOnly } }: DevMenuProps) {
  const [isOpen, setIsOpen] = useState(false);

  function renderAction(title: string, action: () => unknown) {
    const runAction = (): void => {
      setIsOpen(false);
      action();
    };
    return <Button key={title} title={title} onPress={runAction} />;
  }

  return (
    <>
      <Pressable
        testID="dev-menu"
        role="button"
        aria-label="Dev menu"
        hitSlop={12}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <ScrollView contentContainerStyle={styles.menu}>
          <Text>Replace local data with a sample history</Text>
          {(Object.keys(SAMPLE_HISTORIES) as SampleHistoryName[]).map(name =>
            renderAction(name.replace(/[A-Z]/g, ' $&'), () => loadHistory(name)),
          )}
          <Text>Database</Text>
          {renderAction('fail writes', () => setReadOnly(true))}
          {renderAction('allow writes', () => setReadOnly(false))}
          <Text>Fake store, now set to {billing.getMode()}</Text>
          {FAKE_BILLING_MODES.map(mode => renderAction(mode, () => billing.setMode(mode)))}
          <Text>Subscription</Text>
          {renderAction('renew or approve', () => billing.setSubscribed(true))}
          {renderAction('lapse', () => billing.setSubscribed(false))}
          <Button title="Close" color="gray" onPress={() => setIsOpen(false)} />
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    left: 0,
    top: '45%',
    padding: 3,
    backgroundColor: 'dimgray',
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
  },
  tabLabel: { color: 'white', fontSize: 9 },
  menu: { gap: 8, padding: 20, paddingVertical: 60 },
});
