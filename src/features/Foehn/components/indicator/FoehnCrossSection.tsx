import type { FoehnEpisode, FoehnIndicator, PairNames } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { ChartCanvas } from '@/components/charts/ChartCanvas';
import { ChartText } from '@/components/charts/ChartText';
import { Row } from '@/components/Row';
import { palette } from '@/constants/colors';
import { radius } from '@/constants/layout';

import { CrossSectionScene, SCENE_SIZE } from './CrossSectionScene';

const LABEL_INSET = 10;
const SIDES = ['south', 'north'] as const;

function WeatherLabels({ episode: { direction, strength }, width }: { episode: FoehnEpisode; width: number }) {
  const { t } = useTranslation('foehn');
  const left = { x: LABEL_INSET, textAnchor: 'start' } as const;
  const right = { x: width - LABEL_INSET, textAnchor: 'end' } as const;
  const windward = direction === 'south' ? left : right;
  const lee = direction === 'south' ? right : left;
  return (
    <G>
      <ChartText {...windward} y={14} color="infoText" weight="bold" fontSize={12}>
        {t(`crossSection.windward.${strength}`)}
      </ChartText>
      <ChartText {...lee} y={44} color={strength === 'likely' ? 'error' : 'warningText'} weight="black" fontSize={14}>
        {t('crossSection.leeSide')}
      </ChartText>
      <ChartText {...lee} y={60} color="textPrimary" fontSize={12}>
        {t(`crossSection.lee.${strength}`)}
      </ChartText>
    </G>
  );
}

/** South is always on the left, so north Föhn mirrors the scene. */
export function FoehnCrossSection({ indicator, names }: { indicator: FoehnIndicator; names: PairNames }) {
  const { t } = useTranslation('foehn');
  const [episode] = indicator.episodes;
  const noFlowText = indicator.level === 'unknown' ? t('crossSection.unknown') : t('crossSection.none');

  function renderDrawing(width: number) {
    const scaleX = width / SCENE_SIZE.width;
    const transform =
      episode?.direction === 'north' ? `translate(${width} 0) scale(${-scaleX} 1)` : `scale(${scaleX} 1)`;
    return (
      <G>
        <G transform={transform}>
          <CrossSectionScene strength={episode?.strength} />
        </G>
        {episode ? (
          <WeatherLabels episode={episode} width={width} />
        ) : (
          <ChartText x={width / 2} y={22} textAnchor="middle" weight="bold" fontSize={12}>
            {noFlowText}
          </ChartText>
        )}
      </G>
    );
  }

  return (
    <View style={styles.frame}>
      <ChartCanvas
        height={SCENE_SIZE.height}
        summary={episode ? t(`crossSection.summary.${episode.direction}`) : noFlowText}
        testID="foehn-cross-section"
      >
        {renderDrawing}
      </ChartCanvas>
      <Row justify="space-between" style={styles.sides} aria-hidden>
        {SIDES.map((side) => (
          <AppText
            key={side}
            variant="caption"
            weight="bold"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.side}
          >
            {`${t(`crossSection.side.${side}`)} · ${names[side]}`}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.button, overflow: 'hidden' },
  sides: { position: 'absolute', left: LABEL_INSET, right: LABEL_INSET, bottom: 3 },
  side: { flexShrink: 1, color: palette.white },
});
