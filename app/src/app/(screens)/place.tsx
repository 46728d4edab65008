import { PlaceSearch } from '@/components/place/PlaceSearch'
import { usePlaceQuestion } from '@/hooks/place/usePlaceQuestion'

const PlaceScreen = () => <PlaceSearch {...usePlaceQuestion()} />

export default PlaceScreen
