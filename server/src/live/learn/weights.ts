/**
 * Everything learnt is a weighted sum. Its terms come from broad groups, such as all trains, and
 * narrow ones, such as one stretch in one part of the day. Weights start at 0, so a group of which
 * little is known adds little, and the broader ones decide.
 */
import { clamp } from '../../util/clamp'

/** Numbered slots, each a weight followed by the amount of evidence for it. */
export type Lesson = Float32Array

/** Names `share` times each of `inputs` as terms, for the slots from `slot` on. Freer weights learn sooner. */
export type Visit = (
  lesson: Lesson,
  slot: number,
  freedom: number,
  share: number,
  inputs?: readonly number[],
) => void

export type Terms = (visit: Visit) => void

/** A place between two knots, as `locateAlong` gives it. */
export type Between = { segment: number; fraction: number }

const ONE = [1]
/** With more evidence than these, a weight could no longer follow a change. */
const MOST_FITTED = 3000
const MOST_NUDGED = 30_000
/** Keeps the first nudges small. */
const START_NUDGED = 100
/** Past so many usual errors, a greater one counts for less: it was an incident. */
const INCIDENT = 4
/** Makes up for the errors that are cut short. */
const GAIN = 1.5

export const blankLesson = (slots: number): Lesson => new Float32Array(2 * slots)
export const slotCount = (lesson: Lesson) => lesson.length / 2
export const weightAt = (lesson: Lesson, slot: number) => lesson[2 * slot]!
export const evidenceAt = (lesson: Lesson, slot: number) => lesson[2 * slot + 1]!

const change = (lesson: Lesson, slot: number, by: number, evidence: number) => {
  lesson[2 * slot]! += by
  lesson[2 * slot + 1] = evidence
}

/** Shares terms between the two knots on either side, each with a slot for every input. */
export const visitBetween = (
  visit: Visit,
  { segment, fraction }: Between,
  lesson: Lesson,
  slot: number,
  freedom: number,
  share = 1,
  inputs: readonly number[] = ONE,
) => {
  visit(lesson, slot + segment * inputs.length, freedom, share * (1 - fraction), inputs)
  visit(lesson, slot + (segment + 1) * inputs.length, freedom, share * fraction, inputs)
}

export const sumOf = (terms: Terms) => {
  let sum = 0
  terms((lesson, slot, _, share, inputs = ONE) => {
    let part = 0
    for (let at = 0; at < inputs.length; at++) part += weightAt(lesson, slot + at) * inputs[at]!
    sum += share * part
  })
  return sum
}

const forEachTerm = (terms: Terms, visit: Visit) =>
  terms((lesson, slot, freedom, share, inputs = ONE) => {
    for (let at = 0; at < inputs.length; at++)
      visit(lesson, slot + at, freedom, share * inputs[at]!)
  })

const doubtAt = (lesson: Lesson, slot: number, freedom: number) =>
  1 / (1 / freedom + evidenceAt(lesson, slot))

/** Shares the error of a sum of seconds among its weights by how unsure each is, as a diagonal Kalman filter does. */
export const fit = (terms: Terms, errorSec: number, usualErrorSec: number) => {
  let doubt = 1
  forEachTerm(terms, (lesson, slot, freedom, input) => {
    doubt += doubtAt(lesson, slot, freedom) * input ** 2
  })
  const usualSec = usualErrorSec * Math.sqrt(doubt)
  const trust = Math.min(1, (INCIDENT * usualSec) / Math.abs(errorSec))
  const stepSec = (GAIN * trust * clamp(errorSec, -usualSec, usualSec)) / doubt
  forEachTerm(terms, (lesson, slot, freedom, input) => {
    const own = doubtAt(lesson, slot, freedom)
    const evidence = evidenceAt(lesson, slot) + input ** 2 / (doubt - own * input ** 2)
    change(lesson, slot, own * input * stepSec, Math.min(MOST_FITTED, evidence))
  })
}

/** Moves a sum a little way in the direction of `push`, by steps that shrink as AdaGrad's do. */
export const nudge = (terms: Terms, push: number) =>
  terms((lesson, first, freedom, share, inputs = ONE) => {
    for (let slot = first; slot < first + inputs.length; slot++) {
      const input = share * inputs[slot - first]!
      const evidence = Math.min(MOST_NUDGED, evidenceAt(lesson, slot) + input * input)
      change(lesson, slot, (push * input * freedom) / Math.sqrt(START_NUDGED + evidence), evidence)
    }
  })

/** Keeps a weight at the mean of about the last `memory` values. */
export const average = (lesson: Lesson, slot: number, value: number, memory: number) => {
  const count = Math.min(memory, evidenceAt(lesson, slot) + 1)
  change(lesson, slot, (value - weightAt(lesson, slot)) / count, count)
}

/** The mean that `average` keeps, as if `prior` had been seen `priorCount` times too. */
export const meanAt = (lesson: Lesson, slot: number, prior: number, priorCount: number) => {
  const count = evidenceAt(lesson, slot)
  return (weightAt(lesson, slot) * count + prior * priorCount) / (count + priorCount)
}

/** Leaves the weights as they are, but lets new evidence move them further. */
export const fade = (lesson: Lesson, keptShare: number) => {
  for (let at = 1; at < lesson.length; at += 2) lesson[at]! *= keptShare
}
