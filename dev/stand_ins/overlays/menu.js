import {useLayoutEffect, useRef, useState} from 'react';
import {computePosition, flip, offset, shift} from '@floating-ui/dom';
import MenuItem from './menu_item';
import {interceptKeys} from './overlay';

const SCREEN_MARGIN = 8;

// Returns a list of actions for each section. An inline submenu is one section.
function splitIntoSections(actions) {
  const sections = [[]];
  for (const action of actions) {
    if (action.displayInline) {
      sections.push(action.subactions, []);
    } else {
      sections.at(-1).push(action);
    }
  }
  return sections.filter(section => section.length > 0);
}

async function positionMenu(anchorRectangle, menuElement) {
  const {x: left, y: top} = await computePosition(
    {getBoundingClientRect: () => anchorRectangle},
    menuElement,
    {
      strategy: 'fixed',
      placement: 'bottom-start',
      middleware: [
        offset(4),
        flip({padding: SCREEN_MARGIN}),
        shift({padding: SCREEN_MARGIN, crossAxis: true}),
      ],
    },
  );
  Object.assign(menuElement.style, {left: `${left}px`, top: `${top}px`});
}

function preventDefault(event) {
  event.preventDefault();
}

// The menu never takes the focus; the arrow keys move `activeIndex` instead.
export default function Menu({
  actions,
  anchorRectangle,
  appearance,
  onSelect,
  onClose,
}) {
  const menuRef = useRef(null);
  const hasPointerDownRef = useRef(false);
  const [parentAction, setParentAction] = useState(null);
  const [activeIndex, setActiveIndex] = useState(-1);

  const sections = parentAction
    ? [[parentAction], parentAction.subactions]
    : splitIntoSections(actions);
  const enabledActions = sections
    .flat()
    .filter(({attributes}) => !attributes?.disabled);

  function chooseAction(action) {
    setActiveIndex(-1);
    if (!action) {
      onClose();
    } else if (action === parentAction) {
      setParentAction(null);
    } else if (action.subactions?.length) {
      setParentAction(action);
    } else {
      onSelect(action);
    }
  }

  // Releasing the long press that opened the menu can produce a click on it.
  function ignoreOpeningClick(event) {
    if (event.detail > 0 && !hasPointerDownRef.current) {
      event.stopPropagation();
    }
  }

  useLayoutEffect(() => {
    positionMenu(anchorRectangle, menuRef.current);
  }, [anchorRectangle, parentAction]);

  useLayoutEffect(() =>
    interceptKeys({
      ArrowDown: () =>
        setActiveIndex((activeIndex + 1) % enabledActions.length),
      ArrowUp: () =>
        setActiveIndex(
          (activeIndex > 0 ? activeIndex : enabledActions.length) - 1,
        ),
      Enter: () => chooseAction(enabledActions[activeIndex]),
      Escape: onClose,
      Tab: onClose,
    }),
  );

  return (
    <div
      className="system-menu-backdrop"
      data-appearance={appearance}
      onPointerDown={() => (hasPointerDownRef.current = true)}
      onMouseDown={preventDefault}
      onContextMenu={preventDefault}
      onClickCapture={ignoreOpeningClick}
      onClick={event => event.target === event.currentTarget && onClose()}>
      <div
        ref={menuRef}
        className="system-surface system-menu"
        role="menu"
        aria-label={parentAction?.title ?? 'Actions'}>
        {sections.map((section, sectionIndex) => (
          <div key={sectionIndex} className="system-menu-section" role="group">
            {section.map((action, actionIndex) => (
              <MenuItem
                key={actionIndex}
                action={action}
                hasStateColumn={section.some(({state}) => state)}
                isActive={action === enabledActions[activeIndex]}
                isParent={action === parentAction}
                onPress={() => chooseAction(action)}
              />
            ))}
          </div>
        ))}
      </div>
    </div>
  );
}
