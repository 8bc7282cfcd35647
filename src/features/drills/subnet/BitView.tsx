import type { BoundaryOctet } from '../../../domain/ipv4/blocks';
import { formatCount } from '../../../domain/text/format';
import { Row, Stack } from '../../../ui/Stack';
import { Surface } from '../../../ui/Surface';
import { Text } from '../../../ui/Text';

/** The bits of the octet in which the network part ends, under their positional values. */
export function BitView({
  octet: { value, networkBitCount, hostBitCount },
}: {
  octet: BoundaryOctet;
}) {
  const bits = [...value.toString(2).padStart(8, '0')];
  const networkLabel = formatCount(networkBitCount, 'network bit');
  const hostLabel = formatCount(hostBitCount, 'host bit');
  return (
    <Stack
      gap={8}
      accessible
      role="img"
      aria-label={`${value} in binary is ${bits.join(' ')}: ${networkLabel}, then ${hostLabel}`}
    >
      <Row gap={4}>
        {bits.map((bit, index) => (
          <Stack
            key={index}
            gap={2}
            isFlexible
            box={{ marginLeft: index > 0 && index === networkBitCount ? 8 : 0 }}
          >
            <Text variant="micro" weight="regular" color="textSecondary" align="center" isMonospace>
              {2 ** (7 - index)}
            </Text>
            <Surface
              align="center"
              justify="center"
              background={index < networkBitCount ? 'primary' : 'surfaceMuted'}
              radius={10}
              box={{ minHeight: 36 }}
            >
              <Text
                variant="control"
                color={index < networkBitCount ? 'onPrimary' : 'text'}
                isMonospace
              >
                {bit}
              </Text>
            </Surface>
          </Stack>
        ))}
      </Row>
      <Row justify="space-between" gap={4} isWrapping>
        <Text variant="caption" weight="semibold" color="primary">
          {`${networkLabel} in this octet`}
        </Text>
        <Text variant="caption" weight="semibold" color="textSecondary">
          {hostLabel}
        </Text>
      </Row>
    </Stack>
  );
}
