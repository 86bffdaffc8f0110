import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks';
import type { Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tintClassNames } from './tintClassNames';

interface Interruption {
  label: string;
  icon: IconName;
  tone: Tone;
}

interface StatusStepperProps {
  steps: readonly string[];
  /** Earlier steps are drawn as done, and so is the last step once it is current. */
  currentIndex: number;
  /** Replaces the current step with a state outside the sequence, such as "On hold". */
  interruption?: Interruption;
}

function StepMarker(props: StatusStepperProps & { index: number }): ReactElement {
  const { steps, currentIndex, interruption, index } = props;
  const className = 'h-[26px] w-[26px] items-center justify-center rounded-full';

  if (index > currentIndex) return <View className={`${className} bg-border`} />;
  if (index === currentIndex && interruption) {
    return (
      <View className={`${className} ${tintClassNames[interruption.tone]}`}>
        <Icon name={interruption.icon} size={18} tone={interruption.tone} />
      </View>
    );
  }
  if (index === currentIndex && index < steps.length - 1) {
    return (
      <View className={`${className} bg-primary`}>
        <View className="h-2 w-2 rounded-full bg-on-primary" />
      </View>
    );
  }
  return (
    <View className={`${className} bg-positive`}>
      <Icon name="checkmark" size={16} tone="onPrimary" />
    </View>
  );
}

/** Half of the line that leads to the step at `targetIndex`. */
function Connector(props: StatusStepperProps & { targetIndex: number }): ReactElement {
  const { steps, currentIndex, targetIndex } = props;
  if (targetIndex === 0 || targetIndex === steps.length) return <View className="flex-1" />;
  const colorClassName = targetIndex <= currentIndex ? 'bg-positive' : 'bg-border';
  return <View className={`h-0.5 flex-1 ${colorClassName}`} />;
}

export function StatusStepper(props: StatusStepperProps): ReactElement {
  const { steps, currentIndex, interruption } = props;
  const isVertical = useIsLargeText();
  const currentLabel = interruption?.label ?? steps[currentIndex] ?? '';

  return (
    <View
      accessible
      role="group"
      accessibilityLabel={`Status: ${currentLabel}, step ${currentIndex + 1} of ${steps.length}`}
      className={isVertical ? 'gap-1' : '-mx-3 mt-1 flex-row'}
    >
      {steps.map((step, index) => (
        <View
          key={step}
          className={`items-center ${isVertical ? 'flex-row gap-2' : 'flex-1 gap-1'}`}
        >
          {isVertical ? (
            <StepMarker {...props} index={index} />
          ) : (
            <View className="w-full flex-row items-center gap-1.5">
              <Connector {...props} targetIndex={index} />
              <StepMarker {...props} index={index} />
              <Connector {...props} targetIndex={index + 1} />
            </View>
          )}
          <Text
            variant="caption"
            tone={index > currentIndex ? 'muted' : 'default'}
            className="text-center"
          >
            {index === currentIndex ? currentLabel : step}
          </Text>
        </View>
      ))}
    </View>
  );
}
