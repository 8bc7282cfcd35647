import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import type { ConnectorId } from '../../../domain/content/note';
import { Card } from '../../../ui/Card';
import { RichText } from '../../../ui/RichText';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useLayout } from '../../../ui/useLayout';
import { BncFace, BncSide, FTypeFace, FTypeSide } from './coaxialDrawings';
import { LcFace, LcSide, MpoFace, MpoSide, ScFace, ScSide, StFace, StSide } from './fiberDrawings';
import { ModularFace, ModularSide, RJ11_PLUG, RJ45_PLUG } from './modularDrawings';
import { MATERIAL_COLORS } from './shapes';

/** `side` spans x from 0 to 200 along the axis y = 0. `face` is centered on the origin. */
const DRAWINGS: Record<ConnectorId, { side: ReactElement; face: ReactElement }> = {
  lc: { side: <LcSide />, face: <LcFace /> },
  sc: { side: <ScSide />, face: <ScFace /> },
  st: { side: <StSide />, face: <StFace /> },
  mpo: { side: <MpoSide />, face: <MpoFace /> },
  rj45: { side: <ModularSide {...RJ45_PLUG} />, face: <ModularFace {...RJ45_PLUG} /> },
  rj11: { side: <ModularSide {...RJ11_PLUG} />, face: <ModularFace {...RJ11_PLUG} /> },
  fType: { side: <FTypeSide />, face: <FTypeFace /> },
  bnc: { side: <BncSide />, face: <BncFace /> },
};

type Props = { connector: ConnectorId; name: string; text: string };

export function ConnectorCard({ connector, name, text }: Props) {
  const { isWide } = useLayout();
  const { side, face } = DRAWINGS[connector];
  return (
    <Card>
      <Stack isHorizontal={isWide} gap={isWide ? 20 : 12}>
        <View
          accessible
          role="img"
          aria-label={`${name} connector, lengthwise and from the front`}
          style={styles.drawing(isWide)}
        >
          <Svg width="100%" height="100%" viewBox="-12 -44 320 88">
            <G fill="none" stroke={MATERIAL_COLORS.outline} strokeLinejoin="round">
              {side}
              <G transform="translate(256 0)">{face}</G>
            </G>
          </Svg>
        </View>
        <Stack gap={2} justify="center" isFlexible={isWide}>
          <Text role="heading" variant="subheading">
            {name}
          </Text>
          <RichText text={text} variant="label" color="textSecondary" />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  drawing: (isWide: boolean) => ({
    width: isWide ? 340 : '100%',
    height: 104,
    alignSelf: 'center',
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.surfaceMuted,
  }),
}));
