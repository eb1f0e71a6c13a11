import {Keyboard, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {scheduleOnRN} from 'react-native-worklets';
import {
  createStrokePath,
  type Point,
  type Stroke,
} from '@/entities/paperwork/model/signatureStrokes';
import {useTranslation} from '@/shared/i18n';
import {printColors} from '@/shared/pdf/drawing';
import {
  createStyles,
  MAX_HEADER_FONT_SCALE,
  radii,
  spacing,
} from '@/shared/theme';
import {Text} from '@/shared/ui';
import {useAnnouncement} from '@/shared/ui/useAnnouncement';

const AnimatedPath = Animated.createAnimatedComponent(Path);
// Closer samples, in dp, add only the touch sensor's jitter.
const MIN_POINT_DISTANCE = 2;

const dismissKeyboard = () => Keyboard.dismiss();

interface SignaturePadProps {
  /** Read at mount only. A new `key` clears the pad. */
  initialStrokes: Stroke[];
  /** The error takes the hint's place, so that it never shrinks the pad. */
  isSignatureMissing: boolean;
  onStrokeEnd(stroke: Stroke): void;
}

/** Ink follows the finger on the UI thread, whatever the JavaScript thread is doing. */
export function SignaturePad({
  initialStrokes,
  isSignatureMissing,
  onStrokeEnd,
}: SignaturePadProps) {
  const {t} = useTranslation('paperwork');
  const styles = useStyles();
  const error = isSignatureMissing ? t('signature.signatureRequired') : null;
  useAnnouncement(error);
  const padSize = useSharedValue({width: 0, height: 0});
  const finishedPath = useSharedValue(() =>
    initialStrokes.map(createStrokePath).join(''),
  );
  const stroke = useSharedValue<Stroke>([]);

  function addPoint({x, y}: Point) {
    'worklet';
    const {width, height} = padSize.get();
    const point = {
      x: Math.min(Math.max(x, 0), width),
      y: Math.min(Math.max(y, 0), height),
    };
    const previous = stroke.get().at(-1);
    if (
      !previous ||
      Math.hypot(point.x - previous.x, point.y - previous.y) >=
        MIN_POINT_DISTANCE
    ) {
      stroke.set([...stroke.get(), point]);
    }
  }

  const pan = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      addPoint(event);
      scheduleOnRN(dismissKeyboard);
    },
    onUpdate: event => addPoint(event),
    onFinalize: () => {
      const points = stroke.get();
      if (points.length > 0) {
        finishedPath.set(finishedPath.get() + createStrokePath(points));
        stroke.set([]);
        scheduleOnRN(onStrokeEnd, points);
      }
    },
  });
  const pathProps = useAnimatedProps(() => ({
    d: `M0 0${finishedPath.get()}${createStrokePath(stroke.get())}`,
  }));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('signature.pad')}
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) =>
          padSize.set({width: layout.width, height: layout.height})
        }
        style={[styles.pad, isSignatureMissing && styles.invalidPad]}>
        <View style={styles.guide}>
          <Text
            variant={isSignatureMissing ? 'detailStrong' : 'detail'}
            color="onPaper"
            selectable={false}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={isSignatureMissing && styles.error}>
            {error ?? t('signature.padHint')}
          </Text>
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <AnimatedPath
            animatedProps={pathProps}
            fill="none"
            stroke={printColors.ink}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(colors => ({
  pad: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.featured,
    backgroundColor: colors.paper,
  },
  invalidPad: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  error: {color: printColors.danger},
  guide: {
    position: 'absolute',
    left: spacing.xxl,
    right: spacing.xxl,
    bottom: '14%',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.fieldBorder,
  },
}));
