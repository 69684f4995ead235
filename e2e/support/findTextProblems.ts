/**
 * Lists the text on the page that is an untranslated key, extends past the
 * window or its card, or wraps in the middle of a word.
 */
export const findTextProblems = page =>
  page.evaluate(() => {
    const RAW_KEY_PATTERN = /\{\{|^[a-z]+[A-Za-z]*([.:][a-z][\w-]+)+$/;
    const LATIN_WORD_PATTERN = /[\p{Script=Latin}]{4,}/gu;
    const TOLERANCE_PX = 1;

    const getRects = (node, startOffset = 0, endOffset = node.length) => {
      const range = document.createRange();
      range.setStart(node, startOffset);
      range.setEnd(node, endOffset);
      return [...range.getClientRects()].filter(rect => rect.width > 0);
    };

    const isOverflowing = node => {
      // An ellipsized text extends past its own box, where it is not drawn.
      const box = node.parentElement.getBoundingClientRect();
      const rects = getRects(node);
      const textLeft = Math.max(
        box.left,
        Math.min(...rects.map(rect => rect.left)),
      );
      const textRight = Math.min(
        box.right,
        Math.max(...rects.map(rect => rect.right)),
      );
      let element = node.parentElement.parentElement;
      while (element) {
        const { overflowX } = getComputedStyle(element);
        if (overflowX === 'auto') {
          return false;
        }
        const { left, right } = element.getBoundingClientRect();
        if (
          overflowX === 'hidden' &&
          (textLeft < left - TOLERANCE_PX || textRight > right + TOLERANCE_PX)
        ) {
          return true;
        }
        element = element.parentElement;
      }
      return false;
    };

    const hasBrokenWord = node =>
      [...node.data.matchAll(LATIN_WORD_PATTERN)].some(({ 0: word, index }) => {
        const rects = getRects(node, index, index + word.length);
        return new Set(rects.map(rect => Math.round(rect.top))).size > 1;
      });

    const problems = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (getRects(node).length === 0) {
        continue;
      }
      if (RAW_KEY_PATTERN.test(node.data)) {
        problems.push(`raw key: ${node.data}`);
      } else if (isOverflowing(node)) {
        problems.push(`horizontal overflow: ${node.data}`);
      } else if (hasBrokenWord(node)) {
        problems.push(`line break inside a word: ${node.data}`);
      }
    }
    for (const { ariaLabel } of document.querySelectorAll('[aria-label]')) {
      if (RAW_KEY_PATTERN.test(ariaLabel)) {
        problems.push(`raw key: ${ariaLabel}`);
      }
    }
    return problems;
  });
