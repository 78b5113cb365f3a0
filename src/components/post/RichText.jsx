import {useNavigation} from '@react-navigation/native';
import {splitPostText} from '@spritzfolk/rules/tags';
import {memo} from 'react';

import Text from '../Text';

/** A member's text, with tappable tags and handles. */
function RichText({text}) {
  const navigation = useNavigation();
  const openLink = ({tag, handle}) =>
    tag ? navigation.push('Tag', {tag}) : navigation.push('Member', {handle});

  return (
    <Text>
      {splitPostText(text).map((segment, index) =>
        segment.tag || segment.handle ? (
          <Text
            key={index}
            role="link"
            variant="bodyBold"
            color="primary"
            onPress={() => openLink(segment)}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

export default memo(RichText);
