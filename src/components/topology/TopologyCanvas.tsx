import { Fragment, memo } from 'react';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { createRange } from '../../domain/collections/arrays';
import { getPointAt, type Box, type Segment } from '../../domain/topology/geometry';
import { LABEL_FONT_SIZES, LABEL_LINE_HEIGHT } from '../../domain/topology/labelPlacement';
import type { TopologyLayout } from '../../domain/topology/layoutTopology';
import { getCategoryTone } from '../../ui/theme/colors';
import { useTheme } from '../../ui/UiProvider';

const DOT_SPACING = 16;
const BASELINE_OFFSET = 11;

function toRectProps({ left, top, width, height }: Box) {
  return { x: left, y: top, width, height };
}

function toTextProps({ left, top, width }: Box, offsetY = 0) {
  return { x: left + width / 2, y: top + BASELINE_OFFSET + offsetY, textAnchor: 'middle' } as const;
}

function getCrossPath(segment: Segment): string {
  const { x, y } = getPointAt(segment, 0.5);
  return `M${x - 5} ${y - 5}l10 10m0 -10l-10 10`;
}

type Props = { layout: TopologyLayout; width: number };

/** Everything in a topology except its nodes: the dot grid, zones, links and labels. */
export const TopologyCanvas = memo(function TopologyCanvas({ layout, width }: Props) {
  const { colors, fontFamilies } = useTheme();
  const { semibold, medium } = fontFamilies.proportional;
  const { top, height, zones, links, nodes, linkLabels } = layout;
  const dotRows = createRange(Math.floor(height / DOT_SPACING)).map(
    (index) => `M10 ${top + 10 + index * DOT_SPACING}H${width - 6}`,
  );

  function getBackgroundColor(nodeId: string): string {
    const zoneIndex = zones.findIndex(({ nodeIds }) => nodeIds.includes(nodeId));
    return zoneIndex < 0 ? colors.surface : colors[`${getCategoryTone(zoneIndex)}Subtle`];
  }

  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 ${top} ${width} ${height}`}>
      <Path
        d={dotRows.join('')}
        stroke={colors.border}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeDasharray={[0.01, DOT_SPACING]}
      />
      {zones.map(({ box }, index) => (
        <Rect
          key={index}
          {...toRectProps(box)}
          rx={14}
          fill={colors[`${getCategoryTone(index)}Subtle`]}
        />
      ))}
      {links.map(({ link, segment }, index) => (
        <Fragment key={index}>
          <Line
            x1={segment.start.x}
            y1={segment.start.y}
            x2={segment.end.x}
            y2={segment.end.y}
            stroke={link.style === 'down' ? colors.danger : colors.controlBorder}
            strokeWidth={1.5}
            strokeDasharray={link.style && [5, 4]}
          />
          {link.style === 'down' && (
            <Path
              d={getCrossPath(segment)}
              stroke={colors.danger}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          )}
        </Fragment>
      ))}
      {zones.map(({ label, labelBox }, index) => (
        <Fragment key={index}>
          <Rect {...toRectProps(labelBox)} fill={colors[`${getCategoryTone(index)}Subtle`]} />
          <SvgText
            {...toTextProps(labelBox)}
            fill={colors[getCategoryTone(index)]}
            fontFamily={semibold}
            fontSize={LABEL_FONT_SIZES.zone}
          >
            {label}
          </SvgText>
        </Fragment>
      ))}
      {nodes.map(({ node, labelBox }) => (
        <Fragment key={node.id}>
          <Rect {...toRectProps(labelBox)} rx={4} fill={getBackgroundColor(node.id)} />
          <SvgText
            {...toTextProps(labelBox)}
            fill={colors.text}
            fontFamily={semibold}
            fontSize={LABEL_FONT_SIZES.name}
          >
            {node.id}
          </SvgText>
          {node.caption !== undefined && (
            <SvgText
              {...toTextProps(labelBox, LABEL_LINE_HEIGHT)}
              fill={colors.textSecondary}
              fontFamily={medium}
              fontSize={LABEL_FONT_SIZES.caption}
            >
              {node.caption}
            </SvgText>
          )}
        </Fragment>
      ))}
      {linkLabels.map(({ text, box }, index) => (
        <Fragment key={index}>
          <Rect
            {...toRectProps(box)}
            rx={box.height / 2}
            fill={colors.surface}
            stroke={colors.border}
          />
          <SvgText
            {...toTextProps(box, 2)}
            fill={colors.textSecondary}
            fontFamily={medium}
            fontSize={LABEL_FONT_SIZES.link}
          >
            {text}
          </SvgText>
        </Fragment>
      ))}
    </Svg>
  );
});
