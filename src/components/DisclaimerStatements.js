import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants';
import { MESSAGES } from '../i18n';
import AppText from './AppText';
import CardList from './CardList';
import IconTile from './IconTile';

const { trackingAid, noIdentifiers, localData } = MESSAGES.disclaimer.statements;

const STATEMENTS = [
  { ...trackingAid, icon: 'document-text-outline', tone: 'blue' },
  { ...noIdentifiers, icon: 'eye-off-outline', tone: 'amber' },
  { ...localData, icon: 'lock-closed-outline', tone: 'green' },
];

/** The tool disclaimer and the identifying-data reminder, shown on first run and in Settings. */
export default function DisclaimerStatements() {
  return (
    <CardList>
      {STATEMENTS.map(({ title, body, icon, tone }) => (
        <View key={title} accessible style={styles.statement}>
          <IconTile icon={icon} tone={tone} size={42} />
          <View style={styles.texts}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText color="onSurfaceVariant">{body}</AppText>
          </View>
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: SPACING.medium, padding: SPACING.page },
  texts: { flex: 1, gap: 2 },
});
