import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type {PagePreview} from '@/entities/paperwork/model/pageFiles';
import {
  getSignatureBounds,
  moveSignatureBox,
  scaleSignatureBox,
} from '@/entities/paperwork/model/signatureBox';
import {PageView} from '@/entities/paperwork/ui/PageView';
import type {SignatureBox} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {printColors, type Drawing} from '@/shared/pdf/drawing';
import {fitRectangle, type Size} from '@/shared/pdf/geometry';
import {radii, touchTarget} from '@/shared/theme';
import {Icon} from '@/shared/ui';

const HANDLE_SIZE = 30;
// The page fractions that one screen reader action moves the box by.
const MOVE_ACTIONS = [
  {name: 'moveUp', deltaX: 0, deltaY: -0.05},
  {name: 'moveDown', deltaX: 0, deltaY: 0.05},
  {name: 'moveLeft', deltaX: -0.05, deltaY: 0},
  {name: 'moveRight', deltaX: 0.05, deltaY: 0},
] as const;

interface PlacementCanvasProps {
  page: PagePreview;
  signature: Drawing;
  box: SharedValue<SignatureBox>;
}

/** Fits `page` to the free space, with the movable signature on top. */
export function PlacementCanvas(props: PlacementCanvasProps) {
  const [freeSize, setFreeSize] = useState<Size | null>(null);

  return (
    <View
      style={styles.canvas}
      onLayout={event => setFreeSize(event.nativeEvent.layout)}>
      {freeSize && (
        <PlacementPage
          {...props}
          size={fitRectangle(props.page, {...freeSize, x: 0, y: 0})}
        />
      )}
    </View>
  );
}

function PlacementPage({
  page,
  signature,
  box,
  size: {width, height},
}: PlacementCanvasProps & {size: Size}) {
  const {t} = useTranslation('paperwork');

  // A drag anywhere on the page moves the box, so a gloved thumb need not hit it or cover it.
  const drag = usePanGesture({
    minDistance: 0,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      box.set(moveSignatureBox(box.get(), changeX / width, changeY / height));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      box.set(scaleSignatureBox(box.get(), scaleChange, 'center'));
    },
  });
  const pageGestures = useSimultaneousGestures(drag, pinch);
  const resize = usePanGesture({
    minDistance: 0,
    onUpdate: ({changeX, changeY}) => {
      const bounds = getSignatureBounds(box.get(), {width, height});
      const diagonalFraction =
        (changeX * bounds.width + changeY * bounds.height) /
        (bounds.width ** 2 + bounds.height ** 2);
      box.set(
        scaleSignatureBox(box.get(), 1 - diagonalFraction, 'bottomRight'),
      );
    },
  });

  const boxStyle = useAnimatedStyle(() => {
    const bounds = getSignatureBounds(box.get(), {width, height});
    return {
      left: bounds.x,
      top: bounds.y,
      width: bounds.width,
      height: bounds.height,
    };
  });
  const handleStyle = useAnimatedStyle(() => ({
    left: box.get().x * width - touchTarget.minimum / 2,
    top: box.get().y * height - touchTarget.minimum / 2,
  }));

  function performAction(actionName: string) {
    const action = MOVE_ACTIONS.find(({name}) => name === actionName);
    if (action) {
      box.set(moveSignatureBox(box.get(), action.deltaX, action.deltaY));
    }
  }

  return (
    <View style={[styles.page, {width, height}]}>
      <GestureDetector gesture={pageGestures}>
        <View
          collapsable={false}
          testID="placement-page"
          style={StyleSheet.absoluteFill}>
          <PageView page={page} />
          <Animated.View
            accessible
            role="img"
            aria-label={t('placement.box')}
            accessibilityActions={MOVE_ACTIONS.map(({name}) => ({
              name,
              label: t(`placement.${name}`),
            }))}
            onAccessibilityAction={event =>
              performAction(event.nativeEvent.actionName)
            }
            style={[styles.box, boxStyle]}>
            <View style={styles.outline} />
            <PageView page={signature} />
          </Animated.View>
        </View>
      </GestureDetector>
      <GestureDetector gesture={resize}>
        <Animated.View
          aria-hidden
          testID="resize-handle"
          style={[styles.handleTarget, handleStyle]}>
          <View style={styles.handle}>
            <Icon name="arrow-top-left-bottom-right" size={18} color="paper" />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  page: {
    position: 'absolute',
    backgroundColor: printColors.paper,
    boxShadow: '0 2px 8px #00000029',
  },
  box: {position: 'absolute'},
  outline: {
    position: 'absolute',
    inset: -2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: printColors.selection,
    backgroundColor: `${printColors.selection}10`,
  },
  handleTarget: {
    position: 'absolute',
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: printColors.selection,
  },
});
