import useOverlays from '../hooks/useOverlays';
import CardList from './CardList';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * A sheet of actions. Each item is `{ label, icon, onPress, description?, tone?, isDestructive?,
 * disabled? }`. The sheet closes before onPress runs, so onPress may open another.
 */
export default function MenuSheet({ title, subtitle, items }) {
  const { closeSheet } = useOverlays();

  return (
    <Sheet title={title} subtitle={subtitle} closesOnBackdrop>
      <CardList>
        {items.map((item, index) => (
          <ListRow
            key={index}
            icon={item.icon}
            tone={item.isDestructive ? 'red' : (item.tone ?? 'slate')}
            title={item.label}
            titleColor={item.isDestructive ? 'red' : 'onSurface'}
            subtitle={item.description}
            disabled={item.disabled}
            trailing={null}
            onPress={(tapTimeMs) => {
              closeSheet();
              item.onPress(tapTimeMs);
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
