import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {setPlayerLegend} from '../../domain/games/edits';
import {searchLegends, toLegendChoice} from '../../domain/games/legendChoices';
import type {LegendChoice} from '../../domain/games/setup';
import {CatalogGate} from '../cardData/CatalogGate';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {LegendPickerSheet} from '../play/LegendPickerSheet';
import {LegendTile} from '../play/LegendTile';
import type {SeatPromptProps} from './seatPrompt';

const COLUMN_COUNT = 3;

/** A sheet and the keyboard cannot rotate, so a rotated seat gets a dialog without a search field. */
export function LegendPrompt({game, seat, rotation, actions}: SeatPromptProps): ReactElement {
  const {name, legendName} = game.players[seat];
  const setLegend = (legend: LegendChoice): void =>
    actions.editGame(current => setPlayerLegend(current, seat, legend));

  function selectLegend(card: Card | undefined): void {
    setLegend(toLegendChoice(card));
    actions.closePrompt();
  }

  if (rotation === 0) {
    return (
      <LegendPickerSheet
        playerName={name}
        legendName={legendName}
        onChange={setLegend}
        onClose={actions.closePrompt}
      />
    );
  }
  return (
    <Dialog
      title={`Legend for ${name}`}
      rotation={rotation}
      isFullHeight
      onClose={actions.closePrompt}>
      <View className="flex-1">
        <CatalogGate>
          {catalog => (
            <FlatList
              data={searchLegends(catalog, '')}
              numColumns={COLUMN_COUNT}
              initialNumToRender={5}
              keyExtractor={card => card.id}
              renderItem={({item: card}) => (
                <LegendTile
                  card={card}
                  columnCount={COLUMN_COUNT}
                  isSelected={card.name === legendName}
                  onSelect={selectLegend}
                />
              )}
            />
          )}
        </CatalogGate>
      </View>
      <View className="flex-row">
        {legendName !== null && (
          <Button
            label="No Legend"
            variant="text"
            isCompact
            className="flex-1"
            onPress={() => selectLegend(undefined)}
          />
        )}
        <Button
          label="Cancel"
          variant="text"
          isCompact
          className="flex-1"
          onPress={actions.closePrompt}
        />
      </View>
    </Dialog>
  );
}
