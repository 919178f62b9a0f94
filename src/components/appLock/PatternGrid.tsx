import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useLayout } from '../../hooks/useLayout';
import { useLocale } from '../../hooks/useLocale';
import {
  appendDot,
  getDotPosition,
  PATTERN_COLUMN_COUNT,
  PATTERN_DOTS,
} from '../../services/appLock/secretRules';
import { RING_COLORS } from '../../theme/colors';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';
import { useKeypadMetrics } from './useKeypadMetrics';
import { getDotCenter, usePatternGesture } from './usePatternGesture';

interface DotProps {
  dot: string;
  cellSize: number;
  isConnected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function Dot({ dot, cellSize, isConnected, isDisabled, onPress }: DotProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { row, column } = getDotPosition(dot);
  return (
    <Touchable
      aria-label={t(isConnected ? 'appLock.connectedDot' : 'appLock.dot', {
        row: row + 1,
        column: column + 1,
      })}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        { top: row * cellSize, left: column * cellSize, width: cellSize, height: cellSize },
      ]}
    >
      <View
        style={[styles.halo, { backgroundColor: isConnected ? colors.heroTrack : colors.heroHalo }]}
      >
        <View
          style={[
            styles.dot,
            isConnected && styles.connectedDot,
            { backgroundColor: colors.onHero },
          ]}
        />
      </View>
    </Touchable>
  );
}

/** A drag submits on release. Taps, which is how TalkBack enters a pattern, end with Confirm. */
export function PatternGrid({
  isDisabled,
  onSubmit,
}: {
  isDisabled: boolean;
  onSubmit(pattern: string): void;
}) {
  const { t } = useLocale();
  const { width } = useLayout();
  const gridSize = Math.min(useKeypadMetrics().inputHeight - SIZE.touchTarget, width - SPACING.xxl);
  const cellSize = gridSize / PATTERN_COLUMN_COUNT;
  const [tappedPattern, setTappedPattern] = useState('');

  function tapDot(dot: string) {
    setTappedPattern(previousPattern => appendDot(previousPattern, dot));
  }

  function submitPattern(pattern: string) {
    setTappedPattern('');
    onSubmit(pattern);
  }

  const { stroke, responderProps } = usePatternGesture(cellSize, touchedDots => {
    if (touchedDots.length === 1) tapDot(touchedDots);
    if (touchedDots.length > 1) submitPattern(touchedDots);
  });
  const isDragging = stroke !== null && (tappedPattern === '' || stroke.pattern.length > 1);
  const pattern = isDragging ? stroke.pattern : tappedPattern;
  const dotCenters = [...pattern].map(dot => getDotCenter(dot, cellSize));
  const linePoints = isDragging ? [...dotCenters, stroke.pointer] : dotCenters;

  return (
    <View style={styles.container}>
      <View style={{ width: gridSize, height: gridSize }}>
        {linePoints.length > 1 && (
          <Svg aria-hidden width={gridSize} height={gridSize}>
            <Polyline
              points={linePoints.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={RING_COLORS.progress}
              strokeWidth={6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
        {PATTERN_DOTS.map(dot => (
          <Dot
            key={dot}
            dot={dot}
            cellSize={cellSize}
            isConnected={pattern.includes(dot)}
            isDisabled={isDisabled}
            onPress={() => tapDot(dot)}
          />
        ))}
        {/* Takes every touch. TalkBack and keyboards reach the dots below it. */}
        {!isDisabled && (
          <View
            testID="pattern-surface"
            importantForAccessibility="no"
            style={styles.surface}
            {...responderProps}
          />
        )}
      </View>
      <View style={styles.buttons}>
        {tappedPattern !== '' && (
          <>
            <Button
              label={t('appLock.clear')}
              variant="heroText"
              isCompact
              onPress={() => setTappedPattern('')}
            />
            <Button
              label={t('appLock.confirm')}
              variant="hero"
              isCompact
              onPress={() => submitPattern(tappedPattern)}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  surface: { position: 'absolute', inset: 0, cursor: 'pointer' },
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  halo: {
    width: '60%',
    height: '60%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill },
  connectedDot: { width: 22, height: 22 },
  buttons: { minHeight: SIZE.touchTarget, flexDirection: 'row', gap: SPACING.sm },
});
