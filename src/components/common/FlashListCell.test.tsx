import {FlashList} from '@shopify/flash-list';
import {render, screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {FlashListCell} from './FlashListCell';

function buildList(items: string[]) {
  return (
    <FlashList
      data={items}
      CellRendererComponent={FlashListCell}
      renderItem={({item}) => <Text>{item}</Text>}
    />
  );
}

it('ignores the layout event of a cell whose item is gone', () => {
  render(buildList(['first', 'second']));
  const {onLayout} = screen.UNSAFE_getAllByType(FlashListCell)[1].findByType(View).props;

  screen.rerender(buildList([]));

  expect(() => onLayout({nativeEvent: {layout: {width: 100, height: 40}}})).not.toThrow();
});
