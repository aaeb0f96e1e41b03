import Card from '../../components/Card';
import Screen from '../../components/screen/Screen';
import Text from '../../components/Text';

const STATEMENTS = {
  'What is stored':
    'Your name, email and time zone, and the sessions, check-ins, injuries and competitions you log. They are linked to your account, and kept on this phone and on Google’s Firebase servers.',
  'Who sees it':
    'You do. While you’re in a team, its coach sees your name, training belt, grade, whole history, check-ins and body weight, but never your email. Teammates see nothing. Leaving ends the coach’s access at once.',
  Dictation: 'Speech becomes text on this phone. No audio is recorded, uploaded or kept.',
  'No tracking':
    'There are no adverts and no analytics. Insights are worked out from your own log, with no language model.',
  'Taking it with you':
    'Athletes can export their own data from Settings. A coach can’t export yours.',
  'Deleting it': 'Deleting your account removes all of it, from the server and from this phone.',
};

function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {Object.entries(STATEMENTS).map(([title, statement]) => (
        <Card key={title} title={title}>
          <Text>{statement}</Text>
        </Card>
      ))}
    </Screen>
  );
}

export default PrivacyScreen;
