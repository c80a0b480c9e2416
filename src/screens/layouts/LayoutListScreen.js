import { AppText, Button, ScreenContainer, ScreenHeader } from '../../components';
import { SCREEN_NAMES } from '../../constants';
import { useConfigStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import LayoutCard from './components/LayoutCard';
import useLayoutCommands from './hooks/useLayoutCommands';

export default function LayoutListScreen({ navigation }) {
  const { title, formatLayoutCount, listHint, newLayout } = MESSAGES.layouts;
  const layouts = useConfigStore((state) => state.layouts);
  const { promptNewLayout, openLayoutMenu, activateLayout } = useLayoutCommands();

  return (
    <ScreenContainer
      isScrollable
      header={<ScreenHeader title={title} subtitle={formatLayoutCount(layouts.length)} />}
      footer={<Button label={newLayout} icon="add" onPress={promptNewLayout} />}
    >
      <AppText color="onSurfaceVariant">{listHint}</AppText>
      {layouts.map((layout) => (
        <LayoutCard
          key={layout.id}
          layout={layout}
          onOpen={() => navigation.navigate(SCREEN_NAMES.layoutEditor, { layoutId: layout.id })}
          onActivate={() => activateLayout(layout)}
          onOpenMenu={() => openLayoutMenu(layout)}
        />
      ))}
    </ScreenContainer>
  );
}
