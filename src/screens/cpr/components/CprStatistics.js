import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { SPACING, TARGET_SIZE } from '../../../constants';
import { getCprStatus } from '../../../domain/cpr/session';
import { formatDuration, getElapsedMs } from '../../../domain/time';
import { useClockStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';

const LARGE_VALUE_MIN_HEIGHT = 150;

export default function CprStatistics({ session, overview, height, isDense }) {
  const { lastEpinephrineAt, shockCount } = overview;
  const variant = height >= LARGE_VALUE_MIN_HEIGHT ? 'display' : 'action';
  const layoutProps = { variant, isDense };

  return (
    <View style={[styles.column, isDense && styles.denseColumn]}>
      <DurationStatistic
        label={MESSAGES.cpr.totalTime}
        getDurationMs={(nowMs) => getCprStatus(session, nowMs).totalMs}
        {...layoutProps}
      />
      {lastEpinephrineAt ? (
        <DurationStatistic
          label={MESSAGES.cpr.sinceEpinephrine}
          getDurationMs={(nowMs) => getElapsedMs(lastEpinephrineAt, nowMs)}
          {...layoutProps}
        />
      ) : (
        <Statistic label={MESSAGES.cpr.sinceEpinephrine} value={null} {...layoutProps} />
      )}
      <Statistic label={MESSAGES.cpr.shocks} value={shockCount} {...layoutProps} />
    </View>
  );
}

function DurationStatistic({ getDurationMs, ...statisticProps }) {
  const duration = useClockStore(({ nowMs }) => formatDuration(getDurationMs(nowMs)));
  return <Statistic role="timer" value={duration} {...statisticProps} />;
}

function Statistic({ label, value, role = 'group', variant, isDense }) {
  return (
    <View
      accessible
      role={role}
      aria-label={`${label} ${value ?? MESSAGES.cpr.noneLogged}`}
      style={isDense && styles.denseStatistic}
    >
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}
        allowFontScaling={false}
        style={isDense && styles.denseLabel}
      >
        {label}
      </AppText>
      <AppText
        variant={variant}
        color={value === null ? 'onSurfaceMuted' : 'onSurface'}
        numberOfLines={1}
        isFixedSlot
      >
        {value ?? MESSAGES.cpr.noValue}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.tiny },
  denseColumn: { marginRight: TARGET_SIZE.regular + SPACING.small },
  denseStatistic: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  denseLabel: { flex: 1, fontSize: 12 },
});
