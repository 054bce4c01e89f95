import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useContentFrame} from '../../hooks/useContentFrame';
import {Chip} from '../common/Chip';
import {Icon} from '../common/Icon';
import {TabHeader} from '../common/ScreenHeader';
import {SegmentedControl} from '../common/SegmentedControl';

const VIEW_OPTIONS = [
  {value: 'browse', label: 'Browse'},
  {value: 'collection', label: 'Collection'},
] as const;

export type CardsView = (typeof VIEW_OPTIONS)[number]['value'];

interface CardsHeaderProps {
  view: CardsView;
  onChangeView: (view: CardsView) => void;
  onQuickAdd: () => void;
}

export function CardsHeader({view, onChangeView, onQuickAdd}: CardsHeaderProps): ReactElement {
  const {isLandscape} = useContentFrame();
  const viewTabs = (
    <SegmentedControl
      role="tab"
      label="Cards view"
      options={VIEW_OPTIONS}
      value={view}
      onChange={onChangeView}
    />
  );
  return (
    <View>
      <TabHeader
        isFullWidth
        title="Cards"
        trailing={
          <>
            {isLandscape && <View className="w-64">{viewTabs}</View>}
            <Chip
              label="Quick add"
              leading={<Icon name="plus-box-multiple" size={18} />}
              onPress={onQuickAdd}
            />
          </>
        }
      />
      {!isLandscape && <View className="px-4 pb-3">{viewTabs}</View>}
    </View>
  );
}
