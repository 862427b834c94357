import { Children, isValidElement, type CSSProperties, type ReactNode } from 'react';
import {
  FlexWidget,
  ImageWidget,
  TextWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type ImageWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';

/** Converts the Android widget's own element tree to HTML, as the library converts it to views. */
export function convertWidgetToHtml(node: ReactNode): ReactNode {
  if (!isValidElement(node)) return null;

  if (node.type === FlexWidget) {
    const { style, children } = node.props as FlexWidgetProps;
    return (
      <span style={{ display: 'flex', flexDirection: 'column', ...convertStyle(style) }}>
        {Children.map(children, convertWidgetToHtml)}
      </span>
    );
  }
  if (node.type === TextWidget) {
    const { style, text } = node.props as TextWidgetProps;
    return <span style={convertStyle(style)}>{text}</span>;
  }
  if (node.type === ImageWidget) {
    const { style, image } = node.props as ImageWidgetProps;
    return <img alt="" src={String(image) || undefined} style={convertStyle(style)} />;
  }
  const renderComponent = node.type as (props: unknown) => ReactNode;
  return convertWidgetToHtml(renderComponent(node.props));
}

function convertStyle(style: FlexWidgetStyle = {}): CSSProperties {
  const { width, height, marginHorizontal, backgroundGradient: gradient, ...cssStyle } = style;
  return {
    ...cssStyle,
    boxSizing: 'border-box',
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    marginInline: marginHorizontal,
    backgroundImage: gradient && `linear-gradient(${gradient.from}, ${gradient.to})`,
  };
}
