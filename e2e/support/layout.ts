/** Sets the browser's font size, as its settings do. It holds from the next page that loads. */
export async function setTextScale(page, scale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** Text that runs off the window, is cut without an ellipsis, or lies over other text. */
export const layoutFaultsOn = (page) =>
  page.evaluate(() => {
    const SLACK = 2;
    const around = (element) => (element ? [element, ...around(element.parentElement)] : []);
    const scrolls = (overflow) => ['auto', 'scroll'].includes(overflow);
    const faults = [];
    const placed = [];

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const { parentElement: element, textContent: text } = walker.currentNode;
      const isShown = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
      if (!isShown || element.closest('[inert], textarea') || !/[\p{L}\p{N}]/u.test(text)) continue;

      const boxes = around(element).map((box) => ({ box, style: getComputedStyle(box) }));
      const shortened = boxes.find(
        ({ style }) => style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none',
      )?.box;
      const range = document.createRange();
      range.selectNode(shortened ?? walker.currentNode);
      const rect = (shortened ?? range).getBoundingClientRect();
      if (rect.width < SLACK) faults.push(`squeezed out: ${text}`);

      for (const [overflow, start, end] of [
        ['overflowX', 'left', 'right'],
        ['overflowY', 'top', 'bottom'],
      ]) {
        const clip = boxes.find(({ box, style }) => box !== shortened && style[overflow] !== 'visible');
        if (!clip || scrolls(clip.style[overflow])) continue;
        const room = clip.box.getBoundingClientRect();
        if (rect[start] < room[start] - SLACK || rect[end] > room[end] + SLACK) faults.push(`cut: ${text}`);
      }

      // Text scrolls under headers and footers, so only that of one scroller is compared.
      const scroller = boxes.find(({ style }) => scrolls(style.overflowY) || scrolls(style.overflowX))?.box;
      const paragraph = boxes.find(({ style }) => style.display !== 'inline').box;
      const lineSlack = parseFloat(boxes[0].style.fontSize) / 2;
      for (const other of placed) {
        if (other.scroller !== scroller || other.paragraph === paragraph) continue;
        const across = Math.min(rect.right, other.rect.right) - Math.max(rect.left, other.rect.left);
        const down = Math.min(rect.bottom, other.rect.bottom) - Math.max(rect.top, other.rect.top);
        if (across > SLACK && down > lineSlack) faults.push(`overlap: ${other.text} / ${text}`);
      }
      placed.push({ text, rect, scroller, paragraph });
    }
    return faults;
  });
