import { PLACEHOLDERS } from './placeholders.mjs';
import { recountLog } from './recountLog.mjs';
import {
  FIGURE_TEMPLATES,
  FINDING_TEMPLATES_BY_TOPIC,
  HEADLINE_TEMPLATES,
  SUGGESTION_TEMPLATES,
} from './templates.mjs';

// What must differ before a topic counts as changed, whichever variant words it.
const TOPIC_FACTS = {
  competitions: (log) => log.competitions,
  injuries: (log, texts) => (texts.injuryEvents ? log.injuries : log.unhealedInjuryNames),
  load: (log, texts) => [log.load, texts.usualLoad, texts.previousLoad],
  record: (log, texts) => texts.longestTime ?? log.load,
  streak: (_, texts) => texts.streakWeeks,
  effort: (log) => log.rpe,
  mix: (_, texts) => texts.parts,
  habit: (_, texts) => texts.missedPart,
  rest: (log) => [log.restDays, log.competitionDays],
  peak: (_, texts) => texts.peakDay,
  wellness: (_, texts) => [texts.item, texts.score],
};

function compileTemplates(templates, topic) {
  return templates.map((entry) => {
    const [template, ...conditions] = [entry].flat();
    const source = template
      .replaceAll('.', '\\.')
      .replace(/\[(.+?)\]/g, '(?:$1)?')
      .replace(/\{(\w+)\}/g, (_, name) => `(?<${name}>${PLACEHOLDERS[name].pattern})`);
    return { template, topic, conditions, pattern: new RegExp(`^${source}$`) };
  });
}

const HEADLINE_RULES = compileTemplates(HEADLINE_TEMPLATES);
const FIGURE_RULES = compileTemplates(FIGURE_TEMPLATES);
const SUGGESTION_RULES = compileTemplates(SUGGESTION_TEMPLATES);
const FINDING_RULES = Object.entries(FINDING_TEMPLATES_BY_TOPIC).flatMap(([topic, templates]) =>
  compileTemplates(templates, topic),
);

function checkSentence(sentence, rules, log) {
  const rule = rules.find(({ pattern }) => pattern.test(sentence));
  if (!rule) return { errors: [`Unrecognized sentence: ${sentence}`] };

  const { template, topic, conditions, pattern } = rule;
  const texts = { ...sentence.match(pattern).groups };
  const failedNames = [
    ...Object.keys(texts).filter(
      (name) => texts[name] !== undefined && !PLACEHOLDERS[name].isTrue(texts[name], log, texts),
    ),
    ...conditions.filter((condition) => !condition(log, texts)).map(({ name }) => name),
  ];
  return {
    template,
    claim: topic && `${topic}: ${JSON.stringify(TOPIC_FACTS[topic](log, texts))}`,
    errors: failedNames.map((name) => `${name} is false in: ${sentence}`),
  };
}

/**
 * Checks each sentence of an insight against `records`, the argument of composeInsight.
 * Returns { errors, claims, templates }. Two findings with equal claims say the same thing.
 */
export function checkInsight({ headline, body }, records) {
  const log = recountLog(records);
  const [figures, ...paragraphs] = body.split('\n\n');
  const findings = paragraphs.slice(0, -1).flatMap((paragraph) => paragraph.split(/(?<=\.) /));
  const results = [
    checkSentence(headline, HEADLINE_RULES, log),
    checkSentence(figures, FIGURE_RULES, log),
    ...findings.map((sentence) => checkSentence(sentence, FINDING_RULES, log)),
    checkSentence(paragraphs.at(-1), SUGGESTION_RULES, log),
  ];
  return {
    errors: results.flatMap(({ errors }) => errors),
    claims: results.map(({ claim }) => claim).filter(Boolean),
    templates: results.map(({ template }) => template),
  };
}
