import type { Judgement } from './judgements'
import type { Option } from './option'

/** Why an option is not listed, and the one that it lost to. */
export type Rejection = {
  option: Option
  rule:
    | 'doubles_back'
    | 'easier_to_walk'
    | 'saves_too_little_walking'
    | 'gains_too_little'
    | 'outside_window'
    | 'same_vehicle'
    | 'too_early'
    | 'too_slow'
    | 'no_room'
  beside?: Option
}

/** Takes options out of a set, and keeps the reason for each. */
export const createSieve = (options: Option[]) => {
  const rejections: Rejection[] = []
  let left = options

  const reject = (rejection: Rejection) => {
    rejections.push(rejection)
    left = left.filter((option) => option !== rejection.option)
  }
  const dropLosers = (rule: Rejection['rule'], losesTo: Judgement, rivals: () => Option[]) => {
    for (const option of left) {
      const beside = rivals().find(
        (other) => other.closed <= option.closed && losesTo(option, other),
      )
      if (beside) reject({ option, rule, beside })
    }
  }

  return {
    rejections,
    left: () => left,
    dropIf: (rule: Rejection['rule'], fails: (option: Option) => boolean) => {
      for (const option of left.filter(fails)) reject({ option, rule })
    },
    /** Drops those that lose to any that is left now, even to one that this drops too. */
    dropAtOnce: (rule: Rejection['rule'], losesTo: Judgement, rivals = left) =>
      dropLosers(rule, losesTo, () => rivals),
    /** Drops, in order, those that lose to one that has not been dropped. */
    dropInTurn: (rule: Rejection['rule'], losesTo: Judgement) =>
      dropLosers(rule, losesTo, () => left),
  }
}
