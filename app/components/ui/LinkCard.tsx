import type { ReactElement, ReactNode } from 'react';

import { colors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Card, Column, Row } from './Layout';
import { RoundIcon } from './RoundIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkCardProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
  /** Shown before the chevron. */
  children?: ReactNode;
}

/** A card with a round icon and two lines, which opens another screen. */
export function LinkCard({
  icon,
  title,
  description,
  onPress,
  children,
}: LinkCardProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row gap="gutter">
          <RoundIcon name={icon} />
          <Column fill>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </Column>
          {children}
          <Icon name="chevron-forward" color={colors.textSecondary} />
        </Row>
      </Card>
    </Touchable>
  );
}
