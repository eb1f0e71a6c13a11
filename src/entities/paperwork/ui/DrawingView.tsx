import {memo} from 'react';
import Svg, {Path, Rect, Text} from 'react-native-svg';
import type {Drawing, DrawingElement} from '@/shared/pdf/drawing';

const FONT_FAMILIES = {regular: 'DejaVuSans', bold: 'DejaVuSans-Bold'};

function renderElement(element: DrawingElement, index: number) {
  switch (element.type) {
    case 'text':
      return (
        <Text
          key={index}
          x={element.x}
          y={element.y}
          fontFamily={FONT_FAMILIES[element.weight]}
          fontSize={element.fontSize}
          fill={element.color}>
          {element.text}
        </Text>
      );
    case 'rect':
      return (
        <Rect
          key={index}
          x={element.x}
          y={element.y}
          width={element.width}
          height={element.height}
          fill={element.color}
        />
      );
    case 'path':
      return (
        <Path
          key={index}
          d={element.pathData}
          fill="none"
          stroke={element.color}
          strokeWidth={element.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
  }
}

/** Fits `drawing` to its parent, as a PDF fits it to its frame. */
export const DrawingView = memo(function DrawingView({
  drawing,
}: {
  drawing: Drawing;
}) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
      {drawing.elements.map(renderElement)}
    </Svg>
  );
});
