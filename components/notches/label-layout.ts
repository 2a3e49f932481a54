const LABEL_WIDTH = 55
/** Labels grow only into room beyond this, so that growing never crowds them. */
const EASY_WIDTH = 61
const MARGIN = 4
const FINGER = 44
/** A phone on its side has this much height for labels, beside the lowest plot that can be read. */
const SHALLOW_HEIGHT = 152
/** With few notches the labels grow, up to this much, to be read from further away. */
const MOST_GROWTH = 1.25

export interface LabelBox {
  left: number
  top: number
  width: number
  height: number
}

export interface LabelLayout {
  /** In a row over their bars, or else in a readout below the plot. */
  overBars: boolean
  boxes: LabelBox[]
  height: number
  textScale: number
}

/**
 * Centres for a row of equal labels, as near to their sorted targets as they can be without
 * overlapping or leaving 0..length. Labels that collide move as a block, centred on their targets.
 */
function spread(targets: number[], labelWidth: number, length: number): number[] {
  const blocks: { count: number; wishes: number }[] = []
  const startOf = ({ count, wishes }: (typeof blocks)[number]): number =>
    Math.max(0, Math.min(length - count * labelWidth, wishes / count))

  for (const target of targets) {
    let block = { count: 1, wishes: target - labelWidth / 2 }
    for (let last = blocks.at(-1); last; last = blocks.at(-1)) {
      const lastWidth = last.count * labelWidth
      if (startOf(last) + lastWidth <= startOf(block)) break
      blocks.pop()
      block = {
        count: last.count + block.count,
        wishes: last.wishes + block.wishes - block.count * lastWidth,
      }
    }
    blocks.push(block)
  }
  return blocks.flatMap((block) =>
    Array.from({ length: block.count }, (_, place) => startOf(block) + (place + 0.5) * labelWidth)
  )
}

interface Room {
  width: number
  /** The least that the text may be scaled by, from the reader's text size. */
  textScale: number
  /** A phone on its side, where four rows as high as a finger would push the plot out of view. */
  shallow: boolean
}

/** Places a label for each bar, given the bars' sorted positions. It depends on no depth. */
export function layOutLabels(
  xs: number[],
  { width, textScale: least, shallow }: Room
): LabelLayout {
  const length = width - 2 * MARGIN
  const mostColumns = Math.max(1, Math.floor(length / (LABEL_WIDTH * least)))
  const rows = Math.max(1, Math.ceil(xs.length / mostColumns))
  const columns = Math.max(1, Math.ceil(xs.length / rows))
  const roomToGrow = Math.max(least, length / columns / EASY_WIDTH)

  if (rows === 1) {
    const textScale = Math.min(least * MOST_GROWTH, roomToGrow)
    const size = {
      width: Math.min(length / columns, EASY_WIDTH * textScale),
      height: FINGER * least,
    }
    const centres = spread(
      xs.map((x) => x - MARGIN),
      size.width,
      length
    )
    const boxes = centres.map((centre) => ({
      ...size,
      top: 0,
      left: MARGIN + centre - size.width / 2,
    }))
    return { overBars: true, boxes, height: size.height, textScale }
  }

  const rowHeight = shallow ? Math.min(FINGER, SHALLOW_HEIGHT / Math.min(rows, 4)) : FINGER
  const size = { width: length / columns, height: rowHeight * least }
  const boxes = xs.map((_, position) => ({
    ...size,
    left: MARGIN + (position % columns) * size.width,
    top: Math.floor(position / columns) * size.height,
  }))
  const textScale = Math.min(least * (rowHeight < FINGER ? 1.08 : MOST_GROWTH), roomToGrow)
  return { overBars: false, boxes, height: rows * size.height, textScale }
}

/** The position of the label under a point, or `null`. */
export function labelAt(boxes: LabelBox[], x: number, y: number): number | null {
  const position = boxes.findIndex(
    ({ left, top, width, height }) => x >= left && x < left + width && y >= top && y < top + height
  )
  return position < 0 ? null : position
}
