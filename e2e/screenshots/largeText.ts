// Emulates a phone's text size setting, which the web renderer lacks. Each function that is passed
// to `evaluate` runs in the page and cannot use this module's other declarations.

/** Sets `fontScale` in the state of each mounted `useWindowDimensions`. */
function setWindowFontScale(fontScale) {
  // The server's link page has no root.
  const fibers = [...document.querySelectorAll('#root')].map(
    root =>
      root[Object.keys(root).find(key => key.startsWith('__reactContainer'))].stateNode.current,
  );
  for (const fiber of fibers) {
    fibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.queue && hook.memoizedState?.fontScale) {
        hook.queue.dispatch({ ...hook.memoizedState, fontScale });
      }
    }
  }
}

/** Scales each `Text` and `TextInput` as React Native does. Cancelling the animations undoes it. */
function scaleTextElements(fontScale) {
  /** The DOM lacks the scaling props, so this reads them from the nearest component that has them. */
  function findProp(element, name) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    while (fiber && fiber.memoizedProps?.[name] === undefined) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps[name];
  }

  const animations = [];
  function applyScale({ element, fontSize, lineHeight }, scale) {
    const style = {
      fontSize: `${fontSize * scale}px`,
      lineHeight: lineHeight ? `${lineHeight * scale}px` : 'normal',
    };
    animations.push(element.animate(style, { fill: 'forwards' }));
  }

  const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')]
    .filter(element => findProp(element, 'allowFontScaling') !== false)
    .map(element => ({
      element,
      fontSize: parseFloat(getComputedStyle(element).fontSize),
      lineHeight: parseFloat(getComputedStyle(element).lineHeight),
      scale: Math.min(fontScale, findProp(element, 'maxFontSizeMultiplier') ?? fontScale),
    }));
  texts.forEach(text => applyScale(text, text.scale));
  for (const text of texts.filter(({ element }) => findProp(element, 'adjustsFontSizeToFit'))) {
    const { clientWidth, scrollWidth } = text.element;
    if (scrollWidth > clientWidth) {
      applyScale(text, (text.scale * (clientWidth - 1)) / scrollWidth);
    }
  }
  return animations;
}

/** After each change, lists measure their rows again and animate them to their new offsets. */
const LAYOUT_TIMEOUT_MS = 400;

/** Unlike CSS, Yoga narrows a text in a row only if its style has `flexShrink`. */
const YOGA_TEXT_CSS = ':where([dir="auto"]) { flex-shrink: 0; min-width: 0; max-width: 100% }';

/** Runs `action` while the page has the text size of a phone that is set to `fontScale`. */
export async function runWithFontScale(page, fontScale, action) {
  const styleTag = await page.addStyleTag({ content: YOGA_TEXT_CSS });
  await page.evaluate(setWindowFontScale, fontScale);
  await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
  const animations = await page.evaluateHandle(scaleTextElements, fontScale);
  await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
  await action();
  await animations.evaluate(list => list.forEach(animation => animation.cancel()));
  await page.evaluate(setWindowFontScale, 1);
  await styleTag.evaluate(element => element.remove());
}
